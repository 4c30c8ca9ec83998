// The toast and the question that are showing.
import { create } from 'zustand';
import { DELAYS } from '../constants/delays';
import { fieldMessage } from '../domain/fields';
import { t } from '../services/translation';

export const useNotices = create(() => ({ toast: null, question: null }));

let toastTimer;

export const hideToast = () => useNotices.setState({ toast: null });

// `action` is { label, run }.
export function showToast(text, { action, failed = false } = {}) {
  clearTimeout(toastTimer);
  toastTimer = setTimeout(hideToast, action ? DELAYS.toastWithAction : DELAYS.toast);
  useNotices.setState({ toast: { text, action, failed, shownAt: Date.now() } });
}

// A question belongs to the screen that asked it. So does a toast, unless it tells of the very step that left.
export function leaveScreen() {
  const { toast, question } = useNotices.getState();
  question?.answer();
  if (Date.now() - toast?.shownAt > DELAYS.screenChange) hideToast();
}

export function describeFailure({ code, fields }) {
  const [fieldCode] = Object.values(fields ?? {});
  return fieldCode ? t(...fieldMessage(fieldCode)) : t([`errors.${code}`, 'errors.failed']);
}

export function showFailure(error, retry) {
  // The Sign-in screen explains that one.
  if (error.code === 'unauthorized') return;
  showToast(describeFailure(error), { failed: true, action: { label: t('actions.retry'), run: retry } });
}

// Runs a save; a failure shows the toast with Retry.
export async function attempt(save) {
  try {
    await save();
  } catch (error) {
    showFailure(error, () => attempt(save));
  }
}

export const showUndo = (text, undo) =>
  showToast(text, { action: { label: t('actions.undo'), run: () => attempt(undo) } });

// Resolves to the chosen one of `choices`, each { label, kind?, icon? }, or to undefined on Cancel.
export const ask = ({ title, body, choices }) =>
  new Promise((resolve) => {
    function answer(choice) {
      useNotices.setState({ question: null });
      resolve(choice);
    }
    useNotices.setState({ question: { title, body, choices: choices.filter(Boolean), answer } });
  });

export const confirm = async ({ title, body, label, danger }) =>
  Boolean(await ask({ title, body, choices: [{ label, kind: danger ? 'danger' : 'filled' }] }));

// A menu: each choice also has `run`.
export async function offer(question) {
  const choice = await ask(question);
  if (choice) await attempt(choice.run);
}
