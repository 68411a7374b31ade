import { distanceKm, roundPosition } from '@urjapath/domain/geo';
import type { Ride } from '@urjapath/domain/rides';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemRow } from '@/components/item-row';
import { RoundControl } from '@/components/round-control';
import { Section } from '@/components/station/section';
import { useDirections } from '@/hooks/use-directions';
import { useLocation } from '@/hooks/use-location';
import { useRequest } from '@/hooks/use-request';
import { formatDistance, joinFacts } from '@/i18n';

const MAX_HUB_COUNT = 3;

/** The nearest hubs at which `ride` can end. Without the server's list, its starting hub. */
export function ReturnHubs({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const openDirections = useDirections();
  const { position } = useLocation();
  const origin = position ?? ride.from;
  // Searched once and re-sorted locally, because each search reads every hub in range.
  const [near] = useState(() => roundPosition(origin));
  const { data: foundHubs } = useRequest('ride.returnHubs', { purchaseId: ride.id, near });
  const hubs = foundHubs?.length ? [...foundHubs] : [ride.from];
  hubs.sort((a, b) => distanceKm(origin, a) - distanceKm(origin, b));
  return (
    <Section icon="flag-outline" title={t('rides.live.returnHubs')}>
      {hubs.slice(0, MAX_HUB_COUNT).map((hub) => (
        <ItemRow
          key={hub.id}
          title={hub.name}
          detail={joinFacts([position && formatDistance(distanceKm(position, hub)), hub.address])}
        >
          <RoundControl
            icon="navigate-outline"
            label={t('rides.live.navigateTo', { hub: hub.name })}
            onPress={() => void openDirections(hub)}
          />
        </ItemRow>
      ))}
    </Section>
  );
}
