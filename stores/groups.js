// Changes to groups. They need a connection.
import { withoutRecord, withRecords } from '../domain/records';
import { request } from './account';
import { cached, load, noteSavedEdit, reviseAnswer, reviseCache, useCache } from './cache';
import { paths } from './paths';

const groupOf = (data, path) => data?.session?.groupId ?? path.match(/^\/groups\/([^/]+)/)?.[1];

// Drops a group from this device: it was deleted, or is no longer this account's to see.
export const forgetGroup = (groupId) =>
  reviseCache((data, path) => {
    if (path === paths.groups) return withoutRecord(data, groupId);
    return groupOf(data, path) === groupId ? undefined : data;
  });

export function forgetUnlistedGroups(groups) {
  const onDevice = Object.entries(useCache.getState().answers).map(([path, data]) => data && groupOf(data, path));
  new Set(onDevice.filter((id) => id && !groups.some((group) => group.id === id))).forEach((id) => forgetGroup(id));
}

export const loadGroups = () => load(paths.groups);

async function keep(group) {
  if (!cached(paths.groups)) await loadGroups();
  reviseAnswer(paths.groups, (groups) => withRecords(groups, [group]));
  noteSavedEdit();
  return group;
}

export const createGroup = async (draft) => keep(await request('POST', paths.groups, draft));
export const changeGroup = async (groupId, changes) => keep(await request('PATCH', `/groups/${groupId}`, changes));
