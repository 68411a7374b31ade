import { StyleSheet } from 'react-native';
import { useTheme } from './provider';
import type { Theme } from './theme';

/** Declares a component's styles from the theme, and returns the hook that reads them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = new WeakMap<Theme, Styles>();
  return function useStyles() {
    return sheetFor(useTheme());
  };

  function sheetFor(theme: Theme): Styles {
    const sheet = sheets.get(theme) ?? StyleSheet.create<Styles>(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  }
}
