// Runs saves that need a connection, and says while one is on its way. A failure shows the toast with Retry.
import { useState } from 'react';
import { attempt } from '../stores/notices';

export function useSaving() {
  const [saving, setSaving] = useState(false);
  const save = (work) =>
    attempt(() => {
      setSaving(true);
      return work().finally(() => setSaving(false));
    });
  return { saving, save };
}
