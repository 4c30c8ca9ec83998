// Whether this device may show reminders: granted, unasked, denied, or unavailable in a browser.
import { create } from 'zustand';
import { askPermission, readPermission } from '../services/reminders';

export const useReminderPermission = create(() => ({ permission: null }));

export async function checkReminderPermission() {
  const permission = await readPermission();
  // After one refusal Android would still ask again, but the note about that refusal must stay.
  const justRefused = permission === 'unasked' && useReminderPermission.getState().permission === 'denied';
  if (!justRefused) useReminderPermission.setState({ permission });
}

// Resolves to false if the person refused.
export async function allowReminders() {
  const permission = await askPermission();
  useReminderPermission.setState({ permission });
  return permission !== 'denied';
}
