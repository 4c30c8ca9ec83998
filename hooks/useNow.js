// The time, moving on by itself, so that a session opens and closes on the screen without a tap.
import { useEffect, useState } from 'react';
import { DELAYS } from '../constants/delays';
import { now } from '../services/clock';

export function useNow() {
  const [, setTick] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTick((tick) => tick + 1), DELAYS.clockTick);
    return () => clearInterval(timer);
  }, []);
  return now();
}
