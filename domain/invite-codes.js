// A group's six-character invite code.

// 32 characters, so a byte picks one evenly. O and I are left out: they read as 0 and 1.
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export const INVITE_CODE_LENGTH = 6;

export const inviteCodeFrom = (randomBytes) =>
  Array.from(randomBytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');

export const tidyInviteCode = (typed) => typed.normalize('NFKC').trim().toUpperCase();
