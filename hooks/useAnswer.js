// A path of the API as a screen shows it: the cache with the queue laid over it, fetched again when looked at.
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useAccount } from '../stores/account';
import { load, useCache } from '../stores/cache';
import { applyEdits, targetsOf } from '../stores/edit-kinds';
import { describeFailure } from '../stores/notices';
import { paths } from '../stores/paths';
import { useQueue } from '../stores/queue';

// What the device knows, without fetching. `whenUnknown` stands in for an answer never heard.
export function useKnown(path, whenUnknown) {
  const data = useCache((state) => state.answers[path]) ?? whenUnknown;
  const edits = useQueue((state) => state.edits);
  return useMemo(() => data && applyEdits(data, path, edits), [data, path, edits]);
}

// The ids of members, sessions and attendance records with an edit waiting.
export function useUnsyncedIds() {
  const edits = useQueue((state) => state.edits);
  return useMemo(() => new Set(edits.flatMap(targetsOf)), [edits]);
}

export const useOnline = () => useAccount((state) => state.online);

// Whether this screen is in view and can reach the server.
export function useCanFetch() {
  const focused = useIsFocused();
  return useAccount((state) => state.online && Boolean(state.token)) && focused;
}

// A null path fetches nothing. `followEdits` is for answers that the queue cannot be laid over, such as reports.
export function useAnswer(path, { followEdits = false } = {}) {
  const canFetch = useCanFetch();
  const wakes = useAccount((state) => state.wakes);
  const revision = useCache((state) => followEdits && state.revision);
  const [outcome, setOutcome] = useState(null);

  const reload = useCallback(
    () =>
      load(path).then(
        () => setOutcome({ path, fetched: true }),
        (error) => setOutcome({ path, error: error.isRefusal ? error : undefined }),
      ),
    [path],
  );

  useEffect(() => {
    if (path && canFetch) reload();
  }, [path, canFetch, reload, wakes, revision]);

  const { fetched, error } = outcome?.path === path ? outcome : {};
  return {
    data: useKnown(path),
    offline: !useOnline(),
    fetched,
    error,
    failure: error && describeFailure(error),
    reload,
  };
}

// A group's members, fetched only when the device's copy is missing or plainly behind.
export function useRoster(group) {
  const path = paths.members(group.id);
  const upToDate = useCache((state) => state.answers[path]?.length === group.memberCount);
  useAnswer(upToDate ? null : path);
  return useKnown(path);
}
