// Inter for Latin text, and the system's fonts for Chinese, Japanese and Korean.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Platform } from 'react-native';

const WEIGHTS = {
  regular: { fontWeight: '400', file: Inter_400Regular },
  medium: { fontWeight: '500', file: Inter_500Medium },
  semibold: { fontWeight: '600', file: Inter_600SemiBold },
  bold: { fontWeight: '700', file: Inter_700Bold },
};

export const INTER_FILES = Object.fromEntries(
  Object.entries(WEIGHTS).map(([weight, { file }]) => [`Inter_${weight}`, { uri: file, display: 'swap' }]),
);

export function typeface(weight, language) {
  const { fontWeight } = WEIGHTS[weight];
  if (Platform.OS === 'web') return { fontFamily: `Inter_${weight}, system-ui, sans-serif`, fontWeight };
  // A phone keeps no weight when it falls back from Inter, so those languages take the system's font throughout.
  return language === 'en'
    ? { fontFamily: `Inter_${weight}`, fontWeight: undefined }
    : { fontFamily: undefined, fontWeight };
}
