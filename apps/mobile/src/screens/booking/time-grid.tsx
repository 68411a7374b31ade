import type { Slot } from '@urjapath/domain/bookings';
import { istClock } from '@urjapath/domain/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { Chip, ChipRow } from '@/components/chips';
import { Icon } from '@/components/icon';
import { Note } from '@/components/note';
import { QueryView } from '@/components/query-view';
import { SectionHeading } from '@/components/section-heading';
import { Row, Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { formatTime, joinFacts } from '@/i18n';
import { ChoiceTile } from './choice-tile';
import type { SlotChoice } from './use-slot-choice';

const SHOWN_AT_FIRST = 8;
const dayParts = ['night', 'morning', 'afternoon', 'evening'] as const;
const legend = [
  { name: 'free', icon: 'square-outline', color: 'quiet' },
  { name: 'chosen', icon: 'square', color: 'green' },
  { name: 'taken', icon: 'remove', color: 'quiet' },
] as const;

const partOf = ({ slotStart }: Slot) => dayParts[Math.floor(istClock(slotStart).hour() / 6)];

interface Props {
  choice: SlotChoice;
  /** A free time's second line, which is its price where there is one to pay. */
  describe: (slot: Slot) => string | null;
}

type Times = NonNullable<SlotChoice['slots']['data']>;

function DayTimes({ choice: { chosen, pickTime }, describe, times }: Props & { times: Times }) {
  const { t } = useTranslation();
  const [opened, open] = useState<(typeof dayParts)[number]>();
  const parts = dayParts.filter((name) => times.some(({ slot }) => partOf(slot) === name));
  const part = parts.find((name) => name === opened) ?? (chosen ? partOf(chosen) : parts[0]);
  const inPart = times.filter(({ slot }) => partOf(slot) === part);
  const chosenIndex = inPart.findIndex(({ slot }) => slot === chosen);
  const first = Math.floor(Math.max(0, chosenIndex) / SHOWN_AT_FIRST) * SHOWN_AT_FIRST;
  const shown = opened ? inPart : inPart.slice(first, first + SHOWN_AT_FIRST);
  const freeSlots = shown.filter(({ shortage }) => !shortage).map(({ slot }) => slot);
  const descriptions = new Map(
    [...freeSlots, ...(chosen ? [chosen] : [])].map((slot) => [slot, describe(slot)]),
  );
  // A price that every time shares is already in the footer.
  const doDescriptionsDiffer = !chosen || new Set(descriptions.values()).size > 1;
  const inkOf = (slot: Slot) => (slot === chosen ? 'onBrand' : undefined);

  return (
    <Stack gap="sm">
      {times.every(({ shortage }) => shortage) && (
        <Note tone="amber" message={t('booking.picker.dayFull')} />
      )}
      <ChipRow>
        {parts.map((name) => (
          <Chip
            key={name}
            label={t(`booking.picker.parts.${name}`)}
            selected={name === part}
            onPress={() => open(name)}
          />
        ))}
      </ChipRow>
      <Row wrap role="radiogroup" aria-label={t('booking.picker.time')} style={styles.grid}>
        {shown.map(({ slot, shortage }) => {
          const time = formatTime(slot.slotStart);
          const detail = shortage
            ? t(`booking.picker.shortages.${shortage}`)
            : descriptions.get(slot);
          const ink = inkOf(slot);
          return (
            <ChoiceTile
              key={slot.slotStart}
              label={joinFacts([time, detail])}
              selected={slot === chosen}
              disabled={shortage !== null}
              onPress={() => pickTime(slot.slotStart)}
              style={styles.time}
            >
              <Text bold color={shortage ? 'quiet' : ink} style={shortage && styles.struck}>
                {time}
              </Text>
              {!!detail && (shortage !== null || doDescriptionsDiffer) && (
                <Text variant="note" color={ink ?? 'quiet'}>
                  {detail}
                </Text>
              )}
            </ChoiceTile>
          );
        })}
      </Row>
      {shown.length < inPart.length && (
        <Button kind="link" label={t('booking.picker.moreTimes')} onPress={() => open(part)} />
      )}
      <Row wrap gap="md">
        {legend.map(({ name, icon, color }) => (
          <Row key={name} gap="xs">
            <Icon name={icon} size={14} color={color} />
            <Text variant="note" color="quiet">
              {t(`booking.picker.legend.${name}`)}
            </Text>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

export function TimeGrid({ children, ...props }: Props & { children?: ReactNode }) {
  const { t } = useTranslation();
  const { slots, date } = props.choice;
  return (
    <Stack gap="sm">
      <SectionHeading
        icon="time-outline"
        title={t('booking.picker.time')}
        trailing={
          <Text variant="note" color="quiet">
            {t('booking.picker.zone')}
          </Text>
        }
      />
      {children}
      <QueryView query={slots} skeletons={2}>
        {(times) =>
          times.length > 0 ? (
            <DayTimes key={date} {...props} times={times} />
          ) : (
            <Note tone="grey" message={t('booking.picker.dayClosed')} />
          )
        }
      </QueryView>
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  time: { flexBasis: '40%', flexGrow: 1, maxWidth: '49%' },
  struck: { textDecorationLine: 'line-through' },
});
