// How long the app waits, in milliseconds.

export const DELAYS = {
  request: 12_000,
  wholeList: 30_000,
  betweenPrefetches: 60_000,
  betweenPolls: 250,
  afterFailedPoll: 3000,
  reconnect: 2500,
  beforeSpinner: 300,
  beforeWillSync: 500,
  cacheWrite: 200,
  rosterCatchUp: 1500,
  clockTick: 5000,
  screenChange: 700,
  toast: 4000,
  toastWithAction: 9000,
};
