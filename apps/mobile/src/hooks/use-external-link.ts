import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { AppConfig } from '@/config';
import { backend } from '@/services/backend';
import { useToast } from './use-toast';

/** Returns a function that opens one of the configured links, or shows it if nothing can. */
export function useExternalLink() {
  const { t } = useTranslation();
  const toast = useToast();
  return (name: keyof AppConfig['links']) => {
    const url = backend().links[name];
    Linking.openURL(url).catch(() =>
      toast({ tone: 'amber', message: t('components.cannotOpenLink', { url }) }),
    );
  };
}
