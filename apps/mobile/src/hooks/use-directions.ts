import type { Position } from '@urjapath/domain/geo';
import { useTranslation } from 'react-i18next';
import { openDirections } from '@/services/directions';
import { useToast } from './use-toast';

/** Returns a function that opens the phone's maps app at a place, or says why it could not. */
export function useDirections() {
  const { t } = useTranslation();
  const toast = useToast();
  return async (place: Position & { name: string }) => {
    if (!(await openDirections(place))) toast({ tone: 'amber', message: t('station.noMapsApp') });
  };
}
