// Puts people who join a list after it has settled at its end, so that no row moves from under a thumb.
import { useMemo, useState } from 'react';

// `settled` is the whole list, once it has been fetched.
export function useSteadyOrder(people, settled) {
  const [firstIds, setFirstIds] = useState(null);
  if (settled && !firstIds) setFirstIds(new Set(settled.map(({ id }) => id)));
  return useMemo(
    () => (firstIds ? [...people].sort((a, b) => firstIds.has(b.id) - firstIds.has(a.id)) : people),
    [people, firstIds],
  );
}
