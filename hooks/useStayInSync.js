// Catches up with the server at sign-in, on waking and on reconnecting.
import { useEffect } from 'react';
import { DELAYS } from '../constants/delays';
import { watchDevice } from '../services/device';
import { setOnline, useAccount } from '../stores/account';
import { useCache } from '../stores/cache';
import { forgetUnlistedGroups } from '../stores/groups';
import { paths } from '../stores/paths';
import { catchUp, refreshAccount } from '../stores/sync';

const onWake = () => useAccount.setState(({ wakes }) => ({ wakes: wakes + 1 }));

// Any answer puts the app back online, which ends the loop.
function knockUntilAnswered() {
  let timer;
  let stopped = false;
  async function knock() {
    await Promise.allSettled([refreshAccount()]);
    if (!stopped) timer = setTimeout(knock, DELAYS.reconnect);
  }
  // Not at once: where only some calls get through, that would retry them without a pause.
  timer = setTimeout(knock, DELAYS.betweenPolls);
  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}

export function useStayInSync() {
  const token = useAccount((state) => state.token);
  const online = useAccount((state) => state.online);
  const wakes = useAccount((state) => state.wakes);
  const groups = useCache((state) => state.answers[paths.groups]);

  useEffect(() => void (groups && forgetUnlistedGroups(groups)), [groups]);
  useEffect(() => watchDevice({ onWake, onNetworkLost: () => setOnline(false) }), []);

  useEffect(() => {
    if (!token) return;
    if (!online) return knockUntilAnswered();
    catchUp();
  }, [token, online, wakes]);
}
