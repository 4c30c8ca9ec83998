// Keeps the display on while this screen is in view, where the platform allows it.
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { newId } from '../services/ids';
import { useAccount } from '../stores/account';

export function useAwake(wanted = true) {
  const active = useIsFocused() && wanted;
  // A browser lets go whenever its tab is hidden.
  const wakes = useAccount((state) => state.wakes);
  useEffect(() => {
    if (!active) return;
    const tag = newId();
    const granted = activateKeepAwakeAsync(tag).then(
      () => true,
      () => false,
    );
    return () => void granted.then((held) => held && deactivateKeepAwake(tag));
  }, [active, wakes]);
}
