// Hands the app's colours and typeface to Paper, the navigator and the window.
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { PALETTES } from '../../constants/palette';
import { SchemeContext, ScriptContext, useChosenScheme } from '../../hooks/useTheme';
import { dressWindow } from '../../services/device';
import { usePreferences } from '../../stores/preferences';

function libraryThemes(scheme) {
  const { blue, card, hairline, onButton, page, quiet, red, text, track } = PALETTES[scheme];
  const [paper, navigator] = scheme === 'dark' ? [MD3DarkTheme, DarkTheme] : [MD3LightTheme, DefaultTheme];
  const paperColors = {
    primary: blue,
    onPrimary: onButton,
    background: page,
    surface: card,
    surfaceVariant: track,
    onSurface: text,
    onSurfaceVariant: quiet,
    outline: hairline,
    error: red,
    backdrop: 'rgba(0, 0, 0, 0.55)',
  };
  return {
    paper: { ...paper, colors: { ...paper.colors, ...paperColors } },
    navigator: {
      ...navigator,
      colors: { ...navigator.colors, primary: blue, background: page, card, text, border: hairline },
    },
  };
}

export default function Themes({ children }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const appearance = usePreferences((state) => state.appearance);
  const scheme = useChosenScheme();
  const themes = useMemo(() => libraryThemes(scheme), [scheme]);

  useEffect(
    () => dressWindow({ appearance, background: PALETTES[scheme].page, language, title: t('appName') }),
    [appearance, scheme, language, t],
  );

  return (
    <SchemeContext value={scheme}>
      <ScriptContext value={language}>
        <PaperProvider theme={themes.paper}>
          <ThemeProvider value={themes.navigator}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {children}
          </ThemeProvider>
        </PaperProvider>
      </ScriptContext>
    </SchemeContext>
  );
}
