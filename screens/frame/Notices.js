// Draws the toast and the question, on the screen that is in view.
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Toast from '../../components/Toast';
import { hideToast, useNotices } from '../../stores/notices';

export default function Notices() {
  const { toast, question } = useNotices();
  return (
    <>
      {toast && <Toast {...toast} onDismiss={hideToast} />}
      {question && (
        <Dialog key={question.title} title={question.title} body={question.body} onDismiss={() => question.answer()}>
          {question.choices.map((choice) => (
            <Button
              key={choice.label}
              label={choice.label}
              icon={choice.icon}
              kind={choice.kind ?? 'quiet'}
              onPress={() => question.answer(choice)}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
