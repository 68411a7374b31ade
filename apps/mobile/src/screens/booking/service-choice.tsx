import { freePacks, packsFor } from '@urjapath/domain/bookings';
import { formatRupees, toPaise } from '@urjapath/domain/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { ChoiceRow } from '@/components/choice-row';
import { ItemRow } from '@/components/item-row';
import { Sheet } from '@/components/sheet';
import { Stack } from '@/components/stack';
import { connectorWords, priceWords } from '@/components/station/words';
import { Text } from '@/components/text';
import { packName } from '@/components/vehicle-words';
import type { ConnectorChoice, StationDetails } from '@/hooks/use-station';
import { i18n, joinFacts } from '@/i18n';
import { fuelsFor } from '@/utils/booking-fit';
import type { Draft } from './use-draft';

interface Props {
  details: StationDetails;
  draft: Draft;
}

const connectorItem = ({ connector, status }: ConnectorChoice) =>
  ({
    icon: 'flash',
    title: connector.label,
    detail: joinFacts([
      connectorWords(connector),
      i18n.t('booking.picker.statusNow', { status: i18n.t(`station.status.${status}`) }),
    ]),
  }) as const;

function ConnectorSummary({ details: { choices }, draft }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const current = choices.find(({ connector }) => connector === draft.connector);
  if (!current) return null;
  const changeable = choices.length > 1;
  const title = t('station.connectors.title');
  return (
    <>
      <Card onPress={changeable ? () => setOpen(true) : undefined}>
        <ItemRow {...connectorItem(current)}>
          {changeable && (
            <Text bold color="green">
              {t('vehicles.change')}
            </Text>
          )}
        </ItemRow>
      </Card>
      <Sheet open={open} title={title} onClose={() => setOpen(false)}>
        <Stack gap="sm" role="radiogroup" aria-label={title}>
          {choices.map((choice) => (
            <ChoiceRow
              key={choice.connector.id}
              {...connectorItem(choice)}
              selected={choice === current}
              onPress={() => {
                draft.setConnectorId(choice.connector.id);
                setOpen(false);
              }}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}

function FuelChoice({ details: { station }, draft }: Props) {
  const { t } = useTranslation();
  const vehicle = draft.vehicles.chosen;
  if (!vehicle) return null;
  return (
    <Stack gap="sm" role="radiogroup" aria-label={t('station.fuels.title')}>
      {fuelsFor(station, vehicle).map(({ fuel, unit, available, pricePerUnit }) => (
        <ChoiceRow
          key={fuel}
          icon={unit === 'kg' ? 'flame' : 'water'}
          title={t(`fuels.${fuel}`)}
          detail={
            available
              ? priceWords(pricePerUnit ? { paise: toPaise(pricePerUnit), per: unit } : null)
              : t('station.fuels.out')
          }
          selected={available && fuel === draft.fuel?.fuel}
          disabled={!available}
          onPress={() => draft.setFuel(fuel)}
        />
      ))}
    </Stack>
  );
}

function PackSummary({ details: { station }, draft }: Props) {
  const { t } = useTranslation();
  const packs = draft.vehicles.chosen && packsFor(station, draft.vehicles.chosen);
  if (!packs) return null;
  const price = priceWords({ paise: packs.pricePaise, per: 'pack' });
  return (
    <Card>
      <ItemRow
        icon="battery-full"
        tone={packs.enough ? 'green' : 'amber'}
        title={packName(packs.packType)}
        detail={t('station.packs.ready', { count: freePacks(packs) })}
      >
        <Text bold>{price}</Text>
      </ItemRow>
    </Card>
  );
}

function ParkingSummary({ details: { station } }: Props) {
  const { t } = useTranslation();
  if (!station.parking) return null;
  return (
    <Card>
      <ItemRow icon="car" title={t('booking.parkingSpace')} detail={t('booking.picker.flatFee')}>
        <Text bold>{formatRupees(station.parking.feePaise)}</Text>
      </ItemRow>
    </Card>
  );
}

const byType = {
  charge: ConnectorSummary,
  fuel: FuelChoice,
  swap: PackSummary,
  parking: ParkingSummary,
};

export function ServiceChoice(props: Props) {
  const Choice = byType[props.draft.type];
  return <Choice {...props} />;
}
