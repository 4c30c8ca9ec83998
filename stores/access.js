// Giving and ending access: admins, and deleting a group or the account. All of it needs a connection.
import { request, useAccount } from './account';
import { reviseAnswer } from './cache';
import { forgetGroup } from './groups';
import { signOut } from './sign-in';

export const adminsPath = (groupId) => `/groups/${groupId}/admins`;

const without = (admins, email) => admins.filter(({ inviteEmail }) => inviteEmail !== email);

// What is already gone counts as deleted: the first reply may have been lost.
const remove = (path) => request('DELETE', path).catch((error) => error.code === 'not_found' || Promise.reject(error));

export async function inviteAdmin(groupId, email) {
  const admin = await request('POST', adminsPath(groupId), { email });
  reviseAnswer(adminsPath(groupId), (admins) => [...without(admins, email), admin]);
  return admin;
}

export async function removeAdmin(groupId, email) {
  await remove(`${adminsPath(groupId)}/${encodeURIComponent(email)}`);
  reviseAnswer(adminsPath(groupId), (admins) => without(admins, email));
}

export async function leaveGroup(groupId) {
  await removeAdmin(groupId, useAccount.getState().account.email);
  forgetGroup(groupId);
}

export async function deleteGroup(groupId) {
  await remove(`/groups/${groupId}`);
  forgetGroup(groupId);
}

export async function deleteAccount() {
  await request('DELETE', '/account');
  await signOut();
}
