import type { Station } from '@urjapath/domain/stations';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/badge';
import { Button } from '../../components/button';
import { Switch } from '../../components/controls';
import { Section } from '../../components/layout';
import { List, ListItem } from '../../components/lists';
import { Notice } from '../../components/notice';
import { useShowToast } from '../../components/toast';
import { useRequestMutation } from '../../hooks/requests';
import { formatDateTime, formatError, formatFuelPrice, formatPackType } from '../../i18n/format';

export function Availability({ station }: { station: Station }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const setAvailable = useRequestMutation('staff.fuel.setAvailable');
  const confirmStation = useRequestMutation('staff.station.confirm');
  const error = setAvailable.error ?? confirmStation.error;
  const stationId = station.id;
  return (
    <Section
      title={t('counter.availability')}
      subtitle={t('counter.updated', { time: formatDateTime(station.updatedAt) })}
    >
      {station.unseen && <Notice tone="amber">{t('counter.stale')}</Notice>}
      {error && <Notice tone="red">{formatError(error)}</Notice>}
      <List>
        {station.fuels.map((offer) => (
          <ListItem
            key={offer.fuel}
            title={t(`terms.fuels.${offer.fuel}`)}
            subtitle={formatFuelPrice(offer)}
          >
            <Badge tone={offer.available ? 'green' : 'red'}>
              {offer.available ? t('counter.available') : t('counter.out')}
            </Badge>
            <Switch
              label={t('counter.fuelAvailable', { fuel: t(`terms.fuels.${offer.fuel}`) })}
              isOn={offer.available}
              disabled={setAvailable.isPending}
              onClick={() =>
                setAvailable.mutate({ stationId, fuel: offer.fuel, available: !offer.available })
              }
            />
          </ListItem>
        ))}
        {station.packs.map(({ packType, ready, held }) => (
          <ListItem
            key={packType}
            title={formatPackType(packType)}
            subtitle={t('stations.packs.stock', { ready, held })}
          />
        ))}
      </List>
      <Button
        className="mt-4 w-full"
        disabled={confirmStation.isPending}
        onClick={() =>
          confirmStation.mutate({ stationId }, { onSuccess: () => showToast(t('common.saved')) })
        }
      >
        {t('counter.confirm')}
      </Button>
    </Section>
  );
}
