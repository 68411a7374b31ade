import { gstStates } from '@urjapath/domain/input';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/choice-row';
import { FieldFrame } from '@/components/field-frame';
import { FormField } from '@/components/form-field';
import { Icon } from '@/components/icon';
import { Sheet } from '@/components/sheet';
import { Row, Stack } from '@/components/stack';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import type { AddressControl } from '@/hooks/use-address-form';
import { makeStyles } from '@/theme';

const states = Object.entries(gstStates).sort(([, a], [, b]) => a.localeCompare(b));

const fields = [
  { name: 'name', autoComplete: 'name', autoCapitalize: 'words' },
  { name: 'phone', autoComplete: 'tel', inputMode: 'tel' },
  { name: 'street', autoComplete: 'street-address', autoCapitalize: 'words' },
  { name: 'landmark' },
  { name: 'city', autoCapitalize: 'words' },
  { name: 'pinCode', autoComplete: 'postal-code', inputMode: 'numeric' },
] as const;

function StateField({ control }: { control: AddressControl }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'stateCode' });
  const label = t('shop.address.state.label');
  const chosen = gstStates[value];

  function choose(code: string) {
    onChange(code);
    setOpen(false);
  }

  return (
    <FieldFrame label={label} error={error && t('shop.address.state.invalid')}>
      <Tappable onPress={() => setOpen(true)} style={[styles.box, error && styles.wrong]}>
        <Row>
          <Text variant="lead" color={chosen ? 'heading' : 'quiet'} grow>
            {chosen ?? t('shop.address.state.choose')}
          </Text>
          <Icon name="chevron-down" color="quiet" />
        </Row>
      </Tappable>
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <Stack gap="sm" role="radiogroup" aria-label={label}>
          {states.map(([code, name]) => (
            <ChoiceRow
              key={code}
              title={name}
              selected={code === value}
              onPress={() => choose(code)}
            />
          ))}
        </Stack>
      </Sheet>
    </FieldFrame>
  );
}

export function AddressFields({ control }: { control: AddressControl }) {
  const { t } = useTranslation();
  return (
    <>
      {fields.map((field) => (
        <FormField
          key={field.name}
          control={control}
          label={t(`shop.address.${field.name}.label`)}
          invalid={t(`shop.address.${field.name}.invalid`)}
          {...field}
        />
      ))}
      <StateField control={control} />
    </>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, space }) => ({
  box: {
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: radius.control,
  },
  wrong: { borderColor: tones.red.ink },
}));
