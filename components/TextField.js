// A labelled text box. `kind` brings the right keyboard.
import Field from './Field';
import TextBox from './TextBox';

const KEYBOARDS = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  number: { inputMode: 'numeric' },
};

export default function TextField({ label, hint, error, kind, style, ...rest }) {
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <TextBox label={label} invalid={Boolean(error)} autoComplete="off" {...KEYBOARDS[kind]} {...rest} />
    </Field>
  );
}
