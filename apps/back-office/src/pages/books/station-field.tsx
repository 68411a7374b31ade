import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StationPicker } from '../../components/pickers';
import { PickerField } from '../../forms/picker-field';

/** Sets the form's `stationId`. */
export function StationField({ operatorId }: { operatorId: string }) {
  const { t } = useTranslation();
  const {
    field: { onChange },
    fieldState,
  } = useController({ name: 'stationId' });
  const [stationName, setStationName] = useState<string>();
  return (
    <PickerField label={t('common.station')} text={stationName} isInvalid={fieldState.invalid}>
      {(close) => (
        <StationPicker
          operatorId={operatorId}
          onSelect={({ id, name }) => {
            onChange(id);
            setStationName(name);
            close();
          }}
        />
      )}
    </PickerField>
  );
}
