// The top of the trend's count axis.

export const AXIS_SECTIONS = 4;

const ROUND_STEPS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

// The smallest top that holds `highest` and puts a round whole number on every rule.
export function axisTop(highest) {
  const least = Math.max(1, Math.ceil(highest / AXIS_SECTIONS));
  const magnitude = 10 ** (String(least).length - 1);
  const steps = ROUND_STEPS.map((step) => step * magnitude);
  return steps.find((step) => Number.isInteger(step) && step >= least) * AXIS_SECTIONS;
}
