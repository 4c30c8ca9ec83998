// Ids and invite codes made on the device. Plain http has random bytes but no randomUUID.
import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';
import { INVITE_CODE_LENGTH, inviteCodeFrom } from '../domain/invite-codes';

const randomBytes = (count) => getRandomValues(new Uint8Array(count));

export const newId = () => v4({ random: randomBytes(16) });
export const newInviteCode = () => inviteCodeFrom(randomBytes(INVITE_CODE_LENGTH));
