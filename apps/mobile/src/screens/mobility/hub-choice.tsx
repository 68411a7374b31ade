import { distanceKm, type Position } from '@urjapath/domain/geo';
import { freeSupportVehicle, mobilityBill } from '@urjapath/domain/mobility';
import { formatRupees } from '@urjapath/domain/money';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/choice-row';
import { SectionHeading } from '@/components/section-heading';
import { Stack } from '@/components/stack';
import { formatDistance, joinFacts } from '@/i18n';
import type { HubChoiceProps } from './use-mobility-quote';

/** The hubs that can send a crew to `pin`, nearest first, when there is more than one. */
export function HubChoice({
  pin,
  quotes,
  selectedHubId,
  selectHub,
}: HubChoiceProps & { pin: Position }) {
  const { t } = useTranslation();
  if (quotes.length < 2) return null;
  return (
    <>
      <SectionHeading icon="business-outline" title={t('mobility.order.hub')} />
      <Stack gap="sm" role="radiogroup" aria-label={t('mobility.order.hub')}>
        {quotes.map(({ station, hub, terms }) => (
          <ChoiceRow
            key={hub.id}
            title={station.name}
            detail={joinFacts([
              formatDistance(distanceKm(pin, station)),
              formatRupees(mobilityBill(terms).totalPaise),
              !freeSupportVehicle(hub, terms.help) && t('mobility.order.hubBusy'),
            ])}
            selected={hub.id === selectedHubId}
            onPress={() => selectHub(hub.id)}
          />
        ))}
      </Stack>
    </>
  );
}
