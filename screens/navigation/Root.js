// The root: holds the splash until the app is ready, then shows the stack of screens.
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { INTER_FILES } from '../../constants/typefaces';
import { useAccount } from '../../stores/account';
import { restoreApp } from '../../stores/sign-in';
import GestureRoot from './GestureRoot';
import ScreenStack from './ScreenStack';
import Themes from './Themes';

SplashScreen.preventAutoHideAsync();

export default function Root() {
  const [fontsIn, fontFailure] = useFonts(INTER_FILES);
  // A browser on bad Wi-Fi shows its own font until Inter arrives.
  const ready = useAccount((state) => state.restored) && (fontsIn || Boolean(fontFailure) || Platform.OS === 'web');

  useEffect(() => void restoreApp(), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureRoot>
      <Themes>
        <ScreenStack />
      </Themes>
    </GestureRoot>
  );
}
