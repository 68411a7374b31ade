import { readPosition } from '@urjapath/domain/lists';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useState } from 'react';
import { FieldLayout } from '../../forms/field';
import { TextField } from '../../forms/text-fields';

/** One input for both coordinates, because maps copy them as a pair. */
function PositionField({ name }: { name: string }) {
  const { t } = useTranslation();
  const latitude = useController({ name: `${name}.lat` });
  const longitude = useController({ name: `${name}.lng` });
  const [text, setText] = useState(
    [latitude.field.value, longitude.field.value].filter(Boolean).join(', '),
  );

  function handleChange(nextText: string): void {
    const position = readPosition({ position: nextText.trim() });
    setText(nextText);
    longitude.field.onChange('lng' in position ? position.lng : null);
    latitude.field.onChange('lat' in position ? position.lat : null);
  }

  return (
    <FieldLayout
      label={t('stations.position')}
      hint={t('stations.positionHint')}
      error={t('stations.positionError')}
      isInvalid={latitude.fieldState.invalid}
    >
      {(controlProps) => (
        <input
          {...controlProps}
          value={text}
          onChange={(event) => handleChange(event.target.value)}
          className="input"
        />
      )}
    </FieldLayout>
  );
}

export function LocationFields({ name }: { name: string }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField name={`${name}.name`} label={t('common.name')} />
      <TextField name={`${name}.address`} label={t('common.address')} />
      <TextField name={`${name}.city`} label={t('common.city')} />
      <PositionField name={name} />
    </>
  );
}
