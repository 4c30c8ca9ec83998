// The phone's own date or time picker. Its Date only carries the numbers; no time zone is meant.
import DateTimePicker from '@react-native-community/datetimepicker';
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
  const inPlace = Platform.OS === 'ios';

  function toggle() {
    Keyboard.dismiss();
    setOpen(!open);
  }

  function pick(event, picked) {
    setOpen(inPlace);
    onChange(lightFormat(picked, pattern));
  }

  return (
    <>
      <ValueBox {...box} onPress={toggle} />
      {open && (
        <DateTimePicker
          mode={mode}
          display={inPlace ? onIos : 'default'}
          locale={language}
          value={toDate(value)}
          onValueChange={pick}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
