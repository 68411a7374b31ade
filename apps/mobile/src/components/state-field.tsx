import { gstStates } from '@urjapath/domain/input';
import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatStateName } from '@/i18n';
import { makeStyles } from '@/theme';
import { ChoiceRow } from './choice-row';
import { FieldFrame } from './field-frame';
import { Icon } from './icon';
import { Sheet } from './sheet';
import { Row, Stack } from './stack';
import { Tappable } from './tappable';
import { Text } from './text';

function listStateOptions() {
  return Object.entries(gstStates)
    .map(([code, englishName]) => ({ code, title: formatStateName(englishName) }))
    .sort((a, b) => (a.title < b.title ? -1 : 1));
}

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  invalid: string;
}

/** Picks a state or union territory. Its value is the GST state code. */
export function StateField<Values extends FieldValues, Output>({
  control,
  name,
  invalid,
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const label = t('stateField.label');
  const options = listStateOptions();
  const chosen = options.find(({ code }) => code === value)?.title;

  function choose(code: string) {
    onChange(code);
    setOpen(false);
  }

  return (
    <FieldFrame label={label} error={error && invalid}>
      <Tappable onPress={() => setOpen(true)} style={[styles.box, error && styles.wrong]}>
        <Row>
          <Text variant="lead" color={chosen ? 'heading' : 'quiet'} grow>
            {chosen ?? t('stateField.choose')}
          </Text>
          <Icon name="chevron-down" color="quiet" />
        </Row>
      </Tappable>
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <Stack gap="sm" role="radiogroup" aria-label={label}>
          {options.map(({ code, title }) => (
            <ChoiceRow
              key={code}
              title={title}
              selected={code === value}
              onPress={() => choose(code)}
            />
          ))}
        </Stack>
      </Sheet>
    </FieldFrame>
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
