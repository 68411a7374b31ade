export { makeStyles } from './make-styles';
export { ThemeProvider, ThemeScope, useTheme } from './provider';
