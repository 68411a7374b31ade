import { useNavigation } from '@react-navigation/native';
import { helpOffered, hubPlace } from '@urjapath/domain/hubs';
import { formatRupees } from '@urjapath/domain/money';
import { hubPolicy } from '@urjapath/domain/policy';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FactRows } from '@/components/fact-rows';
import { Section } from '@/components/station/section';
import { priceWords } from '@/components/station/words';
import { packName } from '@/components/vehicle-words';
import { useHubWithService } from '@/hooks/use-hub';
import { formatDistance, joinFacts } from '@/i18n';
import type { SectionProps } from './props';

export function MobilitySection(details: SectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hub = useHubWithService(details, 'crew');
  if (!hub) return null;
  const offered = helpOffered(hub);
  if (!offered.any) return null;

  const { perKwhPaise, callOutPaise } = hub.prices;
  const sellsCharging = perKwhPaise !== null && offered.plugs.length > 0;
  return (
    <Section icon="help-buoy-outline" title={t('mobility.title')}>
      <FactRows
        facts={[
          {
            label: t('mobility.station.charging'),
            detail: joinFacts(offered.plugs.map((plug) => t(`plugs.${plug}`))),
            value: sellsCharging ? priceWords({ paise: perKwhPaise, per: 'kwh' }) : null,
          },
          ...offered.packs.map(({ packType, pricePaise }) => ({
            label: t('components.bill.lines.swap'),
            detail: packName(packType),
            value: priceWords({ paise: pricePaise, per: 'pack' }),
          })),
          {
            label: t('components.bill.lines.call_out'),
            detail: t('mobility.station.callOutDetail', {
              distance: formatDistance(hubPolicy.reachKm),
            }),
            value: formatRupees(callOutPaise),
          },
        ]}
      />
      <Button
        kind="outline"
        label={t('mobility.station.request')}
        onPress={() => navigation.navigate('MobilityLocation', { hub: hubPlace(details.station) })}
      />
    </Section>
  );
}
