// The phone's own date or time picker. Its Date only carries the numbers; no time zone is meant.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import ValueBox from './ValueBox';

const MODES = {
  date: { pattern: 'yyyy-MM-dd', onIos: 'inline', toDate: (date) => new Date(`${date}T12:00:00`) },
  time: { pattern: 'HH:mm', onIos: 'spinner', toDate: (time) => new Date(`2000-01-01T${time}:00`) },
};

export default function WhenPicker({ mode, value, onChange, ...box }) {
  const { language } = useTranslation().i18n;
  const [open, setOpen] = useState(false);
  const { pattern, onIos, toDate } = MODES[mode];
  const picker = {
    mode,
    value: toDate(value),
    onValueChange: (event, picked) => onChange(lightFormat(picked, pattern)),
  };

  function show() {
    Keyboard.dismiss();
    // As a component, Android's dialog would start again whenever the form is drawn.
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else setOpen(!open);
  }

  return (
    <>
      <ValueBox {...box} onPress={show} />
      {open && <DateTimePicker {...picker} display={onIos} locale={language} />}
    </>
  );
}
