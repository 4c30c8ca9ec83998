// A path of the API as a screen shows it: the cache with the queue laid over it, fetched again when looked at.
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useAccount } from '../stores/account';
import { load, useCache } from '../stores/cache';
import { applyEdit, targetsOf } from '../stores/edit-kinds';
import { describeFailure } from '../stores/notices';
import { useQueue } from '../stores/queue';

// What the device knows, without fetching. `whenUnknown` stands in for an answer never heard.
export function useKnown(path, whenUnknown) {
  const data = useCache((state) => state.answers[path]) ?? whenUnknown;
  const edits = useQueue((state) => state.edits);
  return useMemo(() => data && edits.reduce((shown, edit) => applyEdit(shown, path, edit), data), [data, path, edits]);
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
  const [failed, setFailed] = useState(null);

  const reload = useCallback(
    () =>
      load(path).then(
        () => setFailed(null),
        (error) => setFailed({ path, error }),
      ),
    [path],
  );

  useEffect(() => {
    if (path && canFetch) reload();
  }, [path, canFetch, reload, wakes, revision]);

  const offline = !useOnline();
  const refused = failed?.path === path && failed.error.isRefusal;
  return {
    data: useKnown(path),
    offline,
    error: refused ? failed.error : undefined,
    failure: refused ? describeFailure(failed.error) : undefined,
    reload,
  };
}
