import type { TripPlace } from '@urjapath/domain/trips';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Chip, ChipRow } from '@/components/chips';
import { PlacePicker } from '@/components/search/place-picker';
import { useLocation } from '@/hooks/use-location';
import { useToast } from '@/hooks/use-toast';

export type Ends = Record<'origin' | 'destination', TripPlace | null>;

interface Props {
  ends: Ends;
  onChange: (change: Partial<Ends>) => void;
}

export function EndFields({ ends: { origin, destination }, onChange }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const { locate, locating } = useLocation();

  async function startHere() {
    const position = await locate();
    if (position) onChange({ origin: { ...position, name: t('trips.form.here') } });
    else toast({ tone: 'amber', message: t('map.notLocated') });
  }

  return (
    <Card>
      <PlacePicker
        label={t('trips.form.from')}
        icon="radio-button-on-outline"
        value={origin}
        onChange={(town) => onChange({ origin: town })}
      />
      <PlacePicker
        label={t('trips.form.to')}
        icon="flag-outline"
        value={destination}
        onChange={(town) => onChange({ destination: town })}
      />
      <ChipRow wrap>
        <Chip
          icon={locating ? 'ellipsis-horizontal' : 'locate'}
          label={t('trips.form.startHere')}
          onPress={startHere}
        />
        {origin && destination && (
          <Chip
            icon="swap-vertical"
            label={t('trips.form.reverse')}
            onPress={() => onChange({ origin: destination, destination: origin })}
          />
        )}
      </ChipRow>
    </Card>
  );
}
