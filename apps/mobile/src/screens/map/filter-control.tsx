import type { Mode } from '@urjapath/domain/stations';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ChipRow } from '@/components/chips';
import { RoundControl } from '@/components/round-control';
import { Sheet } from '@/components/sheet';
import { Row, Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { useMapFilter } from '@/hooks/use-map-filter';
import {
  AmenityChips,
  AvailabilityChips,
  FuelChips,
  PlugChips,
  PowerChips,
  VehicleChips,
} from './filter-chips';

function Group({ title, note, children }: { title: string; note?: string; children: ReactNode }) {
  return (
    <Stack gap="xs" role="group" aria-label={title}>
      <Text bold>{title}</Text>
      <ChipRow wrap>{children}</ChipRow>
      {!!note && (
        <Text variant="note" color="quiet">
          {note}
        </Text>
      )}
    </Stack>
  );
}

/** The round control in the search pill, and the sheet that it opens. Choices apply at once. */
export function FilterControl({ mode }: { mode: Mode }) {
  const { t } = useTranslation();
  const { narrowed, clear } = useMapFilter(mode);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <RoundControl
        icon="options-outline"
        label={t(narrowed ? 'map.filters.inUse' : 'map.filters.title')}
        dot={narrowed}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={t('map.filters.title')}
        onClose={close}
        footer={
          <Row wrap>
            <Button grow kind="outline" label={t('map.filters.clear')} onPress={clear} />
            <Button grow label={t('map.filters.done')} onPress={close} />
          </Row>
        }
      >
        {mode === 'fuel' ? (
          <Group title={t('map.filters.fuel')}>
            <FuelChips />
          </Group>
        ) : (
          <>
            <Group title={t('map.filters.connector')}>
              <PlugChips />
            </Group>
            <Group title={t('map.filters.power')}>
              <PowerChips />
            </Group>
          </>
        )}
        <Group title={t('map.filters.only')} note={t('map.filters.pinsOnly')}>
          <AvailabilityChips mode={mode} />
          <VehicleChips mode={mode} />
        </Group>
        <Group title={t('map.filters.amenities')}>
          <AmenityChips mode={mode} />
        </Group>
      </Sheet>
    </>
  );
}
