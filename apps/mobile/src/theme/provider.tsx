import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import { useLoadedScript } from './fonts';
import { themeFor, type Theme, type ThemeSettings } from './theme';

const COMPACT_BELOW = 700;

// The default lets the crash screen draw when the provider itself is gone.
const ThemeContext = createContext(
  themeFor({
    scheme: 'light',
    language: 'en',
    compact: false,
    reducedMotion: false,
    washed: false,
  }),
);

export function useTheme(): Theme {
  return use(ThemeContext);
}

function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => listener.remove();
  }, []);
  return reduced;
}

interface ProviderProps extends Pick<ThemeSettings, 'scheme' | 'language'> {
  children: ReactNode;
}

export function ThemeProvider({ scheme, language, children }: ProviderProps) {
  const loaded = useLoadedScript(language);
  const compact = useWindowDimensions().height < COMPACT_BELOW;
  const reducedMotion = useReducedMotion();
  if (!loaded) return null;
  const theme = themeFor({ scheme, language: loaded, compact, reducedMotion, washed: false });
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

type ScopeProps = Partial<Pick<ThemeSettings, 'scheme' | 'language' | 'washed'>>;

/** Changes the theme for one part of a screen, such as a card that is always dark. */
export function ThemeScope({ children, ...changes }: ScopeProps & { children: ReactNode }) {
  const theme = useTheme();
  return <ThemeContext value={themeFor({ ...theme, ...changes })}>{children}</ThemeContext>;
}
