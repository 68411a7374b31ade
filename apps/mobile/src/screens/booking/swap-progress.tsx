import type { Booking } from '@urjapath/domain/bookings';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { FactRows } from '@/components/fact-rows';
import { FigureGrid, FigureTile } from '@/components/figure-tile';
import { HelplineButton } from '@/components/helpline-button';
import { Note } from '@/components/note';
import { Outcome } from '@/components/outcome';
import { chargeLevel, packFacts } from '@/components/swap/words';
import { useCheckWhenDue, useSwapRecord } from '@/hooks/use-booking';

/** A swap under way, its charge levels once it is done, or the packs that a failed cabinet kept. */
export function SwapProgress({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const swap = useSwapRecord(booking.id).data;
  useCheckWhenDue(booking.id, swap?.dueAt);
  if (!swap) return null;
  const { status, oldPacks, newPacks } = swap;

  if (status === 'swapping') {
    return (
      <Card tone="blue">
        <Outcome tone="blue" title={t('swap.working.title')} message={t('swap.working.message')} />
      </Card>
    );
  }
  if (status === 'failed') {
    return (
      oldPacks.length > 0 && (
        <Note
          tone="amber"
          title={t('swap.kept.title', { count: oldPacks.length })}
          message={t('swap.kept.message', { code: booking.code })}
        >
          <FactRows facts={packFacts(swap)} />
          <HelplineButton operatorId={booking.operatorId} />
        </Note>
      )
    );
  }
  return (
    <FigureGrid>
      <FigureTile
        icon="battery-dead-outline"
        tone="amber"
        label={t('swap.oldPack')}
        value={oldPacks.map(chargeLevel).join(' · ')}
      />
      <FigureTile
        icon="battery-full"
        label={t('swap.newPack')}
        value={newPacks.map(chargeLevel).join(' · ')}
      />
    </FigureGrid>
  );
}
