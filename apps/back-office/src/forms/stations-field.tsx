import type { Station } from '@urjapath/domain/stations';
import { closeOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/button';
import { List, ListItem } from '../components/lists';
import { StationPicker } from '../components/pickers';
import { PickerField } from './picker-field';

type StationRef = Pick<Station, 'id' | 'name'>;

interface StationsFieldProps {
  name: string;
  operatorId: string;
  maxCount: number;
  /** The stations that the field's default value names. */
  initialStations?: StationRef[];
}

/** Holds a list of station ids. */
export function StationsField({ name, operatorId, maxCount, initialStations }: StationsFieldProps) {
  const { t } = useTranslation();
  const [stations, setStations] = useState(initialStations ?? []);
  const {
    field: { onChange },
    fieldState,
  } = useController({ name, shouldUnregister: !initialStations });
  const excludeStation = (stationId: string) => stations.filter(({ id }) => id !== stationId);

  function updateStations(nextStations: StationRef[]): void {
    setStations(nextStations);
    onChange(nextStations.map(({ id }) => id));
  }

  return (
    <div>
      <PickerField
        label={t('stations.title')}
        text={t('members.addStation')}
        error={t('members.stationsError', { limit: maxCount })}
        isInvalid={fieldState.invalid}
      >
        {(close) => (
          <StationPicker
            operatorId={operatorId}
            onSelect={(station) => {
              updateStations([...excludeStation(station.id), station]);
              close();
            }}
          />
        )}
      </PickerField>
      <List>
        {stations.map((station) => (
          <ListItem key={station.id} title={station.name}>
            <IconButton
              icon={closeOutline}
              label={t('common.removeNamed', { name: station.name })}
              onClick={() => updateStations(excludeStation(station.id))}
            />
          </ListItem>
        ))}
      </List>
    </div>
  );
}
