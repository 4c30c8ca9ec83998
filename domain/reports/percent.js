// A rate as a whole percentage: 100 only when nothing was missed, and 0 only when nothing was attended.

// 29 ÷ 200 × 100 comes out a hair under 14.5.
const FLOAT_SLACK = 1e-9;

export function wholePercent(rate) {
  if (rate === 0 || rate === 1) return rate * 100;
  return Math.min(99, Math.max(1, Math.round(rate * 100 + FLOAT_SLACK)));
}
