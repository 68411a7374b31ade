import { tripPolicy } from '@urjapath/domain/policy';
import type { TripPlace } from '@urjapath/domain/trips';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Chip, ChipRow } from '@/components/chips';
import { Icon, type IconName } from '@/components/icon';
import { PlacePicker } from '@/components/search/place-picker';
import { Row } from '@/components/stack';
import { Tappable } from '@/components/tappable';
import { useLocation } from '@/hooks/use-location';
import { useToast } from '@/hooks/use-toast';
import { MapPointSheet } from './map-point-sheet';

export interface Ends {
  origin: TripPlace | null;
  /** `key` keeps a field's typed text with it when an earlier one is removed. */
  vias: { key: number; place: TripPlace | null }[];
  destination: TripPlace | null;
}

interface PlaceFieldProps {
  label: string;
  icon: IconName;
  value: TripPlace | null;
  onChange: (place: TripPlace | null) => void;
  onRemove?: () => void;
}

function FieldControl({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}) {
  return (
    <Tappable
      aria-label={label}
      style={{ alignItems: 'center', justifyContent: 'center' }}
      onPress={onPress}
    >
      <Icon name={icon} size={20} color="quiet" />
    </Tappable>
  );
}

function PlaceField({ onRemove, ...picker }: PlaceFieldProps) {
  const { t } = useTranslation();
  const [isMapOpen, setMapOpen] = useState(false);
  const { label, value, onChange } = picker;
  const controls = (
    <Row gap="none">
      <FieldControl
        icon="map-outline"
        label={t('trips.point.open', { label })}
        onPress={() => setMapOpen(true)}
      />
      {onRemove && (
        <FieldControl
          icon="close"
          label={t('trips.form.removeVia', { label })}
          onPress={onRemove}
        />
      )}
    </Row>
  );
  return (
    <>
      <PlacePicker {...picker} trailing={controls} />
      {isMapOpen && (
        <MapPointSheet near={value} onPick={onChange} onClose={() => setMapOpen(false)} />
      )}
    </>
  );
}

interface Props {
  ends: Ends;
  onChange: (change: Partial<Ends>) => void;
}

export function EndFields({ ends: { origin, vias, destination }, onChange }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const { locate, locating } = useLocation();

  async function startHere() {
    const position = await locate();
    if (position) onChange({ origin: { ...position, name: t('trips.form.here') } });
    else toast({ tone: 'amber', message: t('map.notLocated') });
  }

  function addVia() {
    const key = Math.max(-1, ...vias.map((via) => via.key)) + 1;
    onChange({ vias: [...vias, { key, place: null }] });
  }

  return (
    <Card>
      <PlaceField
        label={t('trips.form.from')}
        icon="radio-button-on-outline"
        value={origin}
        onChange={(place) => onChange({ origin: place })}
      />
      {vias.map((via, index) => (
        <PlaceField
          key={via.key}
          label={t('trips.form.via', { number: index + 1 })}
          icon="ellipse-outline"
          value={via.place}
          onChange={(place) =>
            onChange({ vias: vias.map((other) => (other === via ? { ...via, place } : other)) })
          }
          onRemove={() => onChange({ vias: vias.filter((other) => other !== via) })}
        />
      ))}
      <PlaceField
        label={t('trips.form.to')}
        icon="flag-outline"
        value={destination}
        onChange={(place) => onChange({ destination: place })}
      />
      <ChipRow wrap>
        <Chip
          icon={locating ? 'ellipsis-horizontal' : 'locate'}
          label={t('trips.form.startHere')}
          onPress={startHere}
        />
        {vias.length < tripPolicy.maxVias && (
          <Chip icon="add" label={t('trips.form.addVia')} onPress={addVia} />
        )}
        {origin && destination && (
          <Chip
            icon="swap-vertical"
            label={t('trips.form.reverse')}
            onPress={() =>
              onChange({ origin: destination, vias: [...vias].reverse(), destination: origin })
            }
          />
        )}
      </ChipRow>
    </Card>
  );
}
