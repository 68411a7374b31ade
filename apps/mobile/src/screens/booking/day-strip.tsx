import { istClock, istDate, istMidnight } from '@urjapath/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { ChipRow } from '@/components/chips';
import { SectionHeading } from '@/components/section-heading';
import { Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { useAdapters } from '@/hooks/use-adapters';
import { formatDate, formatDay, formatWeekday } from '@/i18n';
import { ChoiceTile } from './choice-tile';
import type { SlotChoice } from './use-slot-choice';

export function DayStrip({ choice: { dates, date, now, pickDate } }: { choice: SlotChoice }) {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const [calendarOpen, setCalendarOpen] = useState(false);
  const title = t('booking.picker.day');
  const today = istDate(now);

  return (
    <Stack gap="xs">
      <SectionHeading
        icon="calendar-outline"
        title={title}
        trailing={
          <Button
            kind="link"
            icon="chevron-down"
            label={formatDate(istMidnight(date))}
            onPress={() => setCalendarOpen(true)}
          />
        }
      />
      <Stack role="radiogroup" aria-label={title}>
        <ChipRow>
          {dates.map((day) => {
            const at = istMidnight(day);
            const selected = day === date;
            return (
              <ChoiceTile
                key={day}
                label={formatDay(at, now)}
                selected={selected}
                onPress={() => pickDate(day)}
                style={styles.day}
              >
                <Text variant="note" color={selected ? 'onBrand' : 'quiet'}>
                  {day === today ? t('format.today') : formatWeekday(at)}
                </Text>
                <Text variant="section" color={selected ? 'onBrand' : undefined}>
                  {istClock(at).date()}
                </Text>
              </ChoiceTile>
            );
          })}
        </ChipRow>
      </Stack>
      {calendarOpen && (
        <DatePicker
          title={title}
          value={date}
          min={today}
          max={dates.at(-1) ?? today}
          onPick={pickDate}
          onClose={() => setCalendarOpen(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ day: { minWidth: 64, minHeight: 64, alignItems: 'center' } });
