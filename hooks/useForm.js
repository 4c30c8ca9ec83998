// A Formik form checked by a zod schema, with its draft kept and its failures shown.
import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fieldErrors, fieldMessage } from '../domain/fields';
import { keepDraft, readDraft } from '../stores/drafts';
import { confirm, showFailure } from '../stores/notices';

// `save` gets the schema's output, then only the fields that were edited: sending those leaves another admin's
// changes standing. It resolves to false if the person backed out. With no `draft` name, none is kept.
export function useForm({ draft, initial, schema, save }) {
  const { t } = useTranslation();
  const [opened] = useState(initial);
  const [inputs] = useState(() => new Map());
  const [running] = useState(() => new Set());
  const forgetDraft = () => draft && keepDraft(draft, undefined);

  const formik = useFormik({
    initialValues: { ...opened, ...readDraft(draft) },
    validate: (values) => fieldErrors(schema.safeParse(values).error?.issues ?? []),
    async onSubmit(values) {
      const parsed = schema.parse(values);
      const edited = Object.fromEntries(Object.entries(parsed).filter(([name]) => values[name] !== opened[name]));
      if ((await save(parsed, edited)) !== false) await forgetDraft();
    },
  });

  async function submit() {
    // Enter pressed twice must not save twice.
    if (running.size > 0) return;
    running.add(submit);
    try {
      const errors = await formik.validateForm();
      inputs.get(Object.keys(errors)[0])?.focus();
      await formik.submitForm();
    } catch (error) {
      if (Object.keys(error.fields ?? {}).some((name) => name in initial)) formik.setErrors(error.fields);
      else showFailure(error, submit);
    }
    running.clear();
  }

  const field = (name) => ({
    value: formik.values[name],
    error: formik.submitCount > 0 && formik.errors[name] ? t(...fieldMessage(formik.errors[name])) : undefined,
    inputRef: (input) => void inputs.set(name, input),
    onChange(value) {
      formik.setFieldValue(name, value);
      if (draft) keepDraft(draft, { ...readDraft(draft), [name]: value });
    },
  });

  // Resolves to whether the form may close.
  async function abandon() {
    const question = { title: t('forms.discardTitle'), label: t('actions.discard'), danger: true };
    if (readDraft(draft) && !(await confirm(question))) return false;
    await forgetDraft();
    return true;
  }

  return { values: formik.values, busy: formik.isSubmitting, field, submit, abandon, forgetDraft };
}
