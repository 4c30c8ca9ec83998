// A field for a date (`YYYY-MM-DD`) or a clock time (`HH:mm`), as `mode` says.
import { useFormats } from '../hooks/useFormats';
import Field from './Field';
import WhenPicker from './WhenPicker';

export default function WhenField({ mode, label, hint, error, value, onChange }) {
  const formats = useFormats();
  const [format, icon] =
    mode === 'date' ? [formats.calendarDay, 'calendar-outline'] : [formats.clockTime, 'time-outline'];
  return (
    <Field label={label} hint={hint} error={error}>
      <WhenPicker
        mode={mode}
        label={label}
        icon={icon}
        text={value && format(value)}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
