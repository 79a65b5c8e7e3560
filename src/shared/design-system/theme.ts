import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import type {StoredKey} from '../storage/LocalStore';
import {darkPalette, lightPalette, type Palette, type Tone} from './tokens';

export type ThemePreference = 'system' | 'light' | 'dark';

export const THEME_PREFERENCE_KEY: StoredKey<ThemePreference> = {
  scope: 'device',
  name: 'themePreference',
  defaultValue: 'system',
};

export const IsDarkContext = createContext(false);

export function useIsDark(): boolean {
  return useContext(IsDarkContext);
}

export function usePalette(): Palette {
  return useIsDark() ? darkPalette : lightPalette;
}

export type ColorName = 'heading' | 'body' | 'muted' | 'onPrimary' | 'primary' | 'star' | Tone;

export function getColor(palette: Palette, name: ColorName): string {
  return name in palette.tones
    ? palette.tones[name as Tone].text
    : palette[name as Exclude<ColorName, Tone>];
}

/** Returns a hook that gives the style sheet of the current theme. Each sheet is built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const sheets = new Map<Palette, Styles>();
  return function useStyles() {
    const palette = usePalette();
    if (!sheets.has(palette)) {
      sheets.set(palette, StyleSheet.create(buildStyles(palette)));
    }
    return sheets.get(palette)!;
  };
}
