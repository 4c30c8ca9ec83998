// Where each screen is, and going back from one.
import { router } from 'expo-router';

export const routes = {
  group: (groupId, tab) => `/group/${groupId}${tab ? `?tab=${tab}` : ''}`,
  editGroup: (groupId) => `/group/${groupId}/edit`,
  member: (groupId, ...rest) => [`/group/${groupId}/member`, ...rest].join('/'),
  session: (groupId, ...rest) => [`/group/${groupId}/session`, ...rest].join('/'),
};

// A screen opened from a link has nothing behind it, and goes to its parent.
export const goBack = (parent = '/') => (router.canGoBack() ? router.back() : router.replace(parent));
