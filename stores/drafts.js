// What was typed into a form and not saved, so that an expired sign-in or a restart loses none of it.
import { DAY } from '../domain/time';
import { readStored, writeStored } from '../services/storage';
import { accountFolder } from './account';

let drafts = {};

const storageKey = () => `${accountFolder()}drafts`;

// Next week's form should not open with last week's date.
const isFresh = (draft) => Date.now() - draft?.typedAt < DAY;

export const readDraft = (name) => (isFresh(drafts[name]) ? drafts[name].values : undefined);

// No values forgets the draft.
export function keepDraft(name, values) {
  drafts[name] = values && { values, typedAt: Date.now() };
  return writeStored(storageKey(), drafts);
}

export async function openDrafts() {
  const stored = Object.entries((await readStored(storageKey())) ?? {});
  drafts = Object.fromEntries(stored.filter(([, draft]) => isFresh(draft)));
}
