// Time zone names, in the spelling that this JavaScript engine accepts.

// Hermes on iOS knows some renamed zones only by their former names.
const FORMER_NAMES = new Map([
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Chuuk', 'Pacific/Truk'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
  ['Pacific/Pohnpei', 'Pacific/Ponape'],
]);

const accepted = new Map();

function engineAccepts(timeZone) {
  try {
    return Boolean(timeZone && new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

// Undefined when no such zone exists.
export function knownZoneName(timeZone) {
  const key = timeZone.toLowerCase();
  const name = accepted.get(key) ?? [timeZone, FORMER_NAMES.get(timeZone)].find(engineAccepts);
  if (name) accepted.set(key, name);
  return name;
}
