import type { Direction, Language } from '@muhasabah/core';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Palette, PALETTES, type Scheme } from '../constants/theme';
import type { Formats } from '../i18n/formats';

export interface Appearance {
  scheme: Scheme;
  colors: Palette;
  language: Language;
  direction: Direction;
  format: Formats;
}

export const AppearanceContext = createContext<Appearance | null>(null);

export const useAppearance = (): Appearance => useContext(AppearanceContext)!;

/** A StyleSheet made once for each theme. */
export const themedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Palette) => Styles,
) => {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles(): Styles {
    const { scheme } = useAppearance();
    return (sheets[scheme] ??= StyleSheet.create(describe(PALETTES[scheme])));
  };
};
