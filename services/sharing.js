// The system's share sheet.
import { Share } from 'react-native';

// The link goes inside the message: Android drops `url`, and iOS would send both.
// Resolves to false where there is no share sheet.
export const shareMessage = (message) =>
  Share.share({ message }).then(
    () => true,
    (error) => error.name === 'AbortError',
  );
