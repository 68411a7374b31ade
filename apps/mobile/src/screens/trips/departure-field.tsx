import { bookableDates } from '@urjapath/domain/bookings';
import { tripPolicy } from '@urjapath/domain/policy';
import { DAY, HOUR, istDate, istMidnight, MINUTE, type Instant } from '@urjapath/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Chip, ChipRow } from '@/components/chips';
import { Divider } from '@/components/divider';
import { ItemRow } from '@/components/item-row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useNow } from '@/hooks/use-now';
import { formatDateTime, formatDay, formatTime } from '@/i18n';

const TIME_STEP = HOUR / 2;

const steps = (from: Instant, span: number, step: number) =>
  Array.from({ length: span / step }, (_, count) => from + count * step);
const dayOf = (at: Instant) => istMidnight(istDate(at));

interface Props {
  /** Null is now. */
  departAt: Instant | null;
  onChange: (departAt: Instant | null) => void;
}

export function DepartureField({ departAt, onChange }: Props) {
  const { t } = useTranslation();
  const now = useNow(MINUTE);
  const [open, setOpen] = useState(false);
  const [pickedDay, setDay] = useState(0);
  const firstDay = dayOf(now + TIME_STEP);
  const days = bookableDates(now)
    .map(istMidnight)
    .filter((at) => at >= firstDay);
  const day = Math.max(pickedDay, firstDay);
  const when =
    departAt && departAt > now ? formatDateTime(departAt, now) : t('trips.departure.now');

  function choose(at: Instant | null) {
    onChange(at);
    setOpen(false);
  }

  return (
    <>
      <Card label={t('trips.departure.change', { when })} onPress={() => setOpen(true)}>
        <ItemRow icon="time-outline" tone="blue" title={t('trips.departure.title')} detail={when}>
          <Text bold color="green">
            {t('vehicles.change')}
          </Text>
        </ItemRow>
      </Card>
      <Sheet
        open={open}
        title={t('trips.departure.title')}
        onClose={() => setOpen(false)}
        footer={
          <Button
            kind="outline"
            label={t('trips.departure.leaveNow')}
            onPress={() => choose(null)}
          />
        }
      >
        <ChipRow>
          {days.map((at) => (
            <Chip
              key={at}
              label={formatDay(at, now)}
              selected={at === day}
              onPress={() => setDay(at)}
            />
          ))}
        </ChipRow>
        <Divider />
        <ChipRow wrap>
          {steps(day, DAY, TIME_STEP)
            .filter((at) => at > now && at <= now + tripPolicy.departWithin)
            .map((at) => (
              <Chip
                key={at}
                label={formatTime(at)}
                selected={at === departAt}
                onPress={() => choose(at)}
              />
            ))}
        </ChipRow>
      </Sheet>
    </>
  );
}
