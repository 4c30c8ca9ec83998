// Dates and numbers in the app's language and a group's time zone.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { now } from '../services/clock';
import { formatsFor } from '../utils/formats';

export function useFormats(timeZone = 'UTC') {
  const { language } = useTranslation().i18n;
  return useMemo(() => formatsFor(language, timeZone, now()), [language, timeZone]);
}
