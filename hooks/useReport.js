// One of a group's reports, as `useAnswer` gives it, kept up to date while it is in view.
import { useEffect } from 'react';
import { allowsReport } from '../domain/plans';
import { paths } from '../stores/paths';
import { useQueue } from '../stores/queue';
import { useAnswer, useCanFetch } from './useAnswer';

// This device's edits show at once. This is for check-ins, other admins' edits and sessions closing by the clock.
const LOOK_AGAIN = 10_000;

// A null `query` fetches nothing. `locked` is by the plan; `behind` means that offline edits are not counted yet.
export function useReport(group, name, query = '') {
  const allowed = allowsReport(group.plan, name);
  const path = allowed && query !== null ? paths.report(group.id, name) + query : null;
  const answer = useAnswer(path, { followEdits: true });
  const watching = useCanFetch() && path !== null;
  const waiting = useQueue(({ edits }) => edits.some(({ groupId }) => groupId === group.id));
  const { reload } = answer;

  useEffect(() => {
    if (!watching) return;
    const timer = setInterval(reload, LOOK_AGAIN);
    return () => clearInterval(timer);
  }, [watching, reload]);

  const locked = !allowed || answer.error?.code === 'plan_required';
  return { ...answer, data: locked ? undefined : answer.data, locked, behind: waiting && answer.offline };
}
