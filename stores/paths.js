// The API paths that the cache is keyed by.

export const paths = {
  groups: '/groups',
  members: (groupId) => `/groups/${groupId}/members`,
  sessions: (groupId) => `/groups/${groupId}/sessions`,
  report: (groupId, name) => `/groups/${groupId}/reports/${name}`,
  liveList: (sessionId) => `/sessions/${sessionId}/attendance`,
};

// What a leader needs at the door, as opposed to screens that were merely seen.
export const isEssential = (path) => /^\/groups(\/[^/]+\/(members|sessions))?$/.test(path);
