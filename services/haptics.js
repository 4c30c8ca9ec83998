// The light tap that tells a leader someone has arrived.
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const feelArrival = () => impactAsync(ImpactFeedbackStyle.Light);
