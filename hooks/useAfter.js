// False until a moment has passed, so that a quick answer causes no flicker.
import { useEffect, useState } from 'react';

export function useAfter(delay) {
  const [passed, setPassed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setPassed(true), delay);
    return () => clearTimeout(timer);
  }, [delay]);
  return passed;
}
