import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import type { Language } from '@urjapath/domain/languages';
import { loadLocale } from '@urjapath/strings';
import { useAdapters } from '@/hooks/use-adapters';
import { useLanguage } from '@/hooks/use-language';
import { useSetting } from '@/hooks/use-setting';
import { i18n } from '@/i18n/instance';
import { ThemeProvider } from '@/theme';

/** The chosen language, once its words are in. Null until the first one is. */
function useShownLanguage(): Language | null {
  const [chosen] = useLanguage();
  const { readLocale } = useAdapters().assets;
  const [shown, setShown] = useState<Language | null>(null);

  useEffect(() => {
    let isCurrent = true;
    function show() {
      if (!isCurrent) return;
      void i18n.changeLanguage(chosen);
      setShown(chosen);
    }
    // A file that fails to load leaves English in its place.
    loadLocale(i18n, chosen, readLocale).then(show, show);
    return () => {
      isCurrent = false;
    };
  }, [chosen, readLocale]);

  return shown;
}

/** Applies the user's language and theme. It renders nothing until both are ready. */
export function Presentation({ children }: { children: ReactNode }) {
  const language = useShownLanguage();
  const [theme] = useSetting('theme');
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? deviceScheme : theme;

  // Native dialogs, such as the date picker, follow this override. A browser has none.
  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);

  if (!language) return null;
  return (
    <ThemeProvider scheme={scheme} language={language}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
