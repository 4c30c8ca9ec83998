// How the matrix shares the room that it has among names, sessions and totals.
import { TARGET } from '../../constants/layout';

const NARROWEST_NAME = 96;
const WIDEST_NAME = 240;
const NAME_SHARE = 0.38;
const DIGIT_WIDTH = 11;

export function matrixWidths({ room, sessionCount, totalDigits, fontScale }) {
  const narrowest = TARGET * Math.max(1, fontScale);
  const total = Math.max(narrowest, totalDigits * DIGIT_WIDTH * fontScale);
  const spare = room - total - sessionCount * narrowest;
  if (spare >= NARROWEST_NAME * fontScale) return { name: Math.min(spare, WIDEST_NAME), total, whole: room };

  const name = Math.min(Math.round(room * NAME_SHARE), WIDEST_NAME);
  const between = room - name - total;
  // A column cut in half shows that there are more.
  const inView = Math.max(1, Math.round(between / narrowest) - 0.5);
  return {
    scrolls: true,
    name,
    total,
    whole: name + total + sessionCount * Math.max(narrowest, Math.round(between / inView)),
  };
}
