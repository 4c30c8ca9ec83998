// Puts a report on the clipboard. `table(t)` gives its rows.
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { spreadsheetText } from '../../domain/reports/table';
import { copyText } from '../../services/clipboard';
import { showToast } from '../../stores/notices';

export default function CopyButton({ table }) {
  const { t } = useTranslation();

  async function copy() {
    const copied = await copyText(spreadsheetText(table(t))).catch(() => false);
    showToast(t(copied ? 'reports.copied' : 'reports.copyFailed'), { failed: !copied });
  }

  return <Button kind="link" shape="small" icon="copy-outline" label={t('reports.copy')} onPress={copy} />;
}
