// The light tap that tells a leader someone has arrived. A browser allows it once the page has been touched.

export const feelArrival = () => navigator.userActivation?.hasBeenActive && navigator.vibrate?.(15);
