// Shares a session's link. Where there is no share sheet, it shows the link ready to copy.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import TextBox from '../../components/TextBox';
import { copyText } from '../../services/clipboard';
import { shareMessage } from '../../services/sharing';
import { showToast } from '../../stores/notices';

export default function ShareButton({ group, session, ...button }) {
  const { t } = useTranslation();
  const [showing, setShowing] = useState(false);
  const link = session.checkInUrl;

  function share() {
    const invitation = t('session.invitation', { group: group.name, title: session.title });
    shareMessage(`${invitation}\n${link}`).then((shared) => setShowing(!shared));
  }

  function copy() {
    setShowing(false);
    // On plain http copying borrows the focus, which an open dialog would take back.
    setTimeout(async () => (await copyText(link)) && showToast(t('session.linkCopied')));
  }

  return (
    <>
      <Button icon="share-outline" label={t('session.share')} onPress={share} {...button} />
      {showing && (
        <Dialog
          title={t('session.link')}
          body={t('session.linkHint')}
          dismissLabel={t('actions.close')}
          onDismiss={() => setShowing(false)}
        >
          <TextBox label={t('session.link')} value={link} lines={3} readOnly selectTextOnFocus />
          <Button icon="copy-outline" label={t('session.copyLink')} onPress={copy} />
        </Dialog>
      )}
    </>
  );
}
