// Light or dark, and styles made from its colours.
import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES } from '../constants/palette';
import { usePreferences } from '../stores/preferences';

export const SchemeContext = createContext('light');

// The language decides the typeface.
export const ScriptContext = createContext('en');

// For the root, which hands it down.
export function useChosenScheme() {
  const appearance = usePreferences((state) => state.appearance);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? system : appearance;
}

export const useColors = () => PALETTES[useContext(SchemeContext)];

// Makes a hook that gives the style sheet in the current colours.
export function themedStyles(describe) {
  const sheets = {
    light: StyleSheet.create(describe(PALETTES.light)),
    dark: StyleSheet.create(describe(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useContext(SchemeContext)];
  };
}
