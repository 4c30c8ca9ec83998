// Keeps the phone's reminders in line with the sessions, lead times, plan and language.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { comingReminders } from '../domain/reminders';
import { setReminders } from '../services/reminders';
import { useAccount } from '../stores/account';
import { cached, useCache } from '../stores/cache';
import { applyEdits } from '../stores/edit-kinds';
import { paths } from '../stores/paths';
import { useQueue } from '../stores/queue';
import { checkReminderPermission, useReminderPermission } from '../stores/reminders';
import { formatsFor } from '../utils/formats';

const SETTLE_MS = 300;

function sessionsOf(group) {
  const path = paths.sessions(group.id);
  return applyEdits(cached(path) ?? [], path, useQueue.getState().edits);
}

function wantedReminders(language) {
  const { account } = useAccount.getState();
  if (!account) return [];
  // The device's own clock fires them, whatever the server's says.
  const coming = comingReminders({ account, groups: cached(paths.groups) ?? [], sessionsOf }, Date.now());
  return coming.map(({ at, group, session: { id, title, startsAt } }) => {
    const { day, time } = formatsFor(language, group.timeZone, at);
    return { id, at, title: group.name, body: `${title} · ${day(startsAt)} · ${time(startsAt)}` };
  });
}

// By subscription, since drawing the root again at every check-in would be slow. Returns a function that stops it.
function keepInLine(language) {
  let held;
  function update() {
    const reminders = wantedReminders(language);
    const summary = JSON.stringify(reminders);
    if (summary === held) return;
    held = summary;
    // Tried again at the next change.
    setReminders(reminders).catch(() => (held = undefined));
  }

  let timer;
  function updateSoon() {
    clearTimeout(timer);
    timer = setTimeout(update, SETTLE_MS);
  }

  updateSoon();
  const stops = [useAccount, useCache, useQueue].map((store) => store.subscribe(updateSoon));
  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(timer);
  };
}

export function useReminders() {
  const { language } = useTranslation().i18n;
  const wakes = useAccount((state) => state.wakes);
  const permission = useReminderPermission((state) => state.permission);

  // It may have been changed in the phone's settings meanwhile.
  useEffect(() => void checkReminderPermission(), [wakes]);

  useEffect(() => {
    if (permission === 'granted') return keepInLine(language);
    if (permission) setReminders([]);
  }, [permission, language]);
}
