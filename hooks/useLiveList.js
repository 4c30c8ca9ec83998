// Who is present at a session, newest first, kept up to date while the screen is in view.
import { useEffect, useMemo, useRef, useState } from 'react';
import { DELAYS } from '../constants/delays';
import { feelArrival } from '../services/haptics';
import { pollLiveList } from '../stores/attendance';
import { load, useCache } from '../stores/cache';
import { loadGroups } from '../stores/groups';
import { loadRosterSoon } from '../stores/members';
import { describeFailure } from '../stores/notices';
import { paths } from '../stores/paths';
import { useCanFetch, useKnown, useOnline } from './useAnswer';

const pause = (duration) => new Promise((resolve) => setTimeout(resolve, duration));

function usePolling({ id, groupId, checkInUrl }) {
  // A session with no link has not reached the server yet.
  const active = useCanFetch() && Boolean(checkInUrl);
  const [failure, setFailure] = useState();
  const [retries, setRetries] = useState(0);

  useEffect(() => {
    let polling = active;
    async function poll() {
      while (polling) {
        const gap = pause(DELAYS.betweenPolls);
        const [{ reason }] = await Promise.allSettled([pollLiveList(id)]);
        setFailure(reason?.isRefusal ? describeFailure(reason) : undefined);
        if (reason?.code === 'not_found') await Promise.allSettled([loadGroups(), load(paths.sessions(groupId))]);
        await (reason ? pause(DELAYS.afterFailedPoll) : gap);
      }
    }
    poll();
    return () => {
      polling = false;
    };
  }, [active, id, groupId, retries]);

  return { failure, reload: () => setRetries(retries + 1) };
}

function useArrivalHaptic(attendees) {
  const inView = useCanFetch();
  const latestScan = attendees && (attendees.find(({ method }) => method === 'qr')?.checkedInAt ?? '');
  const felt = useRef(latestScan);
  useEffect(() => {
    if (inView && latestScan > felt.current) feelArrival();
    felt.current = latestScan;
  }, [inView, latestScan]);
}

// The roster, with any attendee that it lacks: a visitor who has just scanned, or a member since deleted.
function useEveryone(groupId, attendees) {
  const canFetch = useCanFetch();
  const members = useKnown(paths.members(groupId));
  const everyone = useMemo(() => {
    const memberIds = new Set(members?.map(({ id }) => id));
    const others = attendees.filter(({ id }) => !memberIds.has(id));
    return members && others.length > 0 ? [...members, ...others] : members;
  }, [members, attendees]);

  const lacking = everyone?.length - members?.length;
  useEffect(() => {
    if (canFetch && lacking) loadRosterSoon(groupId);
  }, [canFetch, groupId, lacking]);
  return everyone;
}

// Each attendee's `id` is the member's. `heard` is false while earlier check-ins may be missing.
export function useLiveList(session) {
  const path = paths.liveList(session.id);
  const nobody = useMemo(() => ({ session: { id: session.id }, attendees: [] }), [session.id]);
  const list = useKnown(path, nobody);
  const heard = useCache((state) => Boolean(state.answers[path])) || session.presentCount === 0;

  const attendees = useMemo(
    () =>
      list.attendees
        .map((each) => ({ ...each, id: each.memberId }))
        .sort((a, b) => (a.checkedInAt < b.checkedInAt) - (a.checkedInAt > b.checkedInAt)),
    [list.attendees],
  );

  useArrivalHaptic(heard ? attendees : undefined);
  const everyone = useEveryone(session.groupId, attendees);
  const count = attendees.length + (heard ? 0 : session.presentCount);
  return { ...usePolling(session), offline: !useOnline(), attendees, count, everyone, heard, waiting: list.waiting };
}
