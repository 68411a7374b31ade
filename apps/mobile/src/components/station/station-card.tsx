import { distanceKm, type Position } from '@urjapath/domain/geo';
import { estimateDriveMinutes, type Match } from '@urjapath/domain/pins';
import { reliabilityGrade } from '@urjapath/domain/stations';
import type { Instant } from '@urjapath/domain/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '@/components/card';
import { StationDrawing } from '@/components/drawings/station-drawing';
import { Icon } from '@/components/icon';
import { Row, Stack } from '@/components/stack';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { formatDistance, formatPower, i18n, joinFacts } from '@/i18n';
import { makeStyles, useTheme } from '@/theme';
import { gradeTones } from './reliability-badge';
import { ReportLines } from './report-lines';
import { StationStatus } from './station-status';
import { priceWords } from './words';

/** 60 kW · CCS2, Type 2 */
function offerWords({ pin, standing }: Match): string {
  const { guns, fuels } = standing.featured;
  const power = Math.max(0, ...guns.map((gun) => gun.powerKw));
  const names = [
    ...guns.map(({ plug }) => i18n.t(`plugs.${plug}`)),
    ...fuels.map(({ fuel }) => i18n.t(`fuels.${fuel}`)),
  ];
  const namesKind = names.length === 0 || pin.kind === 'swap' || pin.kind === 'hub';
  return joinFacts([
    namesKind && i18n.t(`station.kinds.${pin.kind}`),
    power > 0 && formatPower(power),
    [...new Set(names)].join(', '),
  ]);
}

/** What a green status would otherwise hide: nothing available fits, or one of the fuels is out. */
function getAvailabilityNote({ standing: { status, isUsable, fuels } }: Match): string | null {
  if (status !== 'available') return null;
  const outOfStock = fuels.filter((offer) => offer.status === 'offline');
  if (outOfStock.length === 0) return isUsable ? null : i18n.t('station.noneForVehicle');
  const names = outOfStock.map(({ fuel }) => i18n.t(`fuels.${fuel}`));
  return i18n.t('station.fuels.namedOut', { fuels: names.join(', ') });
}

/** To keep a card short, the pressure joins a reported queue only if it is low. */
function CardReports({ match, now, isCondensed }: Pick<Props, 'match' | 'now' | 'isCondensed'>) {
  const { t } = useTranslation();
  const { reports } = match.standing;
  if (!reports) return null;
  const { fuel, queue, pressure } = reports;
  const shown = queue && (isCondensed || pressure?.value === 'good') ? { queue } : reports;
  return <ReportLines reports={shown} fuelName={t(`fuels.${fuel}`)} now={now} />;
}

function Score({ score }: { score: number }) {
  const { t } = useTranslation();
  const grade = reliabilityGrade(score);
  return (
    <Row gap="xs" role="img" aria-label={t(`station.reliability.${grade}`, { score })}>
      <Icon name="shield-checkmark" size={14} color={gradeTones[grade]} />
      <Text variant="note" bold>
        {score}
      </Text>
    </Row>
  );
}

interface Props {
  match: Match;
  /** The driver's position, for the distance. */
  from: Position | null;
  now: Instant;
  onOpen?: (stationId: string) => void;
  /** Shows at most one report, so that the card leaves room for a small screen's map. */
  isCondensed?: boolean;
  style?: StyleProp<ViewStyle>;
  /** One action, beside the status. */
  children: ReactNode;
}

export function StationCard({ match, from, now, onOpen, isCondensed, style, children }: Props) {
  const { t } = useTranslation();
  const { compact } = useTheme();
  const styles = useStyles();
  const { pin, standing } = match;
  const showsPrice = standing.price !== null || (!pin.listed && standing.offers > 0);
  const km = from && distanceKm(from, pin);
  const distance = km !== null && formatDistance(km);
  const driveTime =
    km !== null &&
    standing.reports?.queue &&
    t('queue.drive', { minutes: Math.max(1, estimateDriveMinutes(km)) });
  const availabilityNote = getAvailabilityNote(match);
  const offer = (
    <View style={styles.offer}>
      {showsPrice && <Text bold>{priceWords(standing.price)}</Text>}
      <Text variant="note">{offerWords(match)}</Text>
      {availabilityNote !== null && (
        <Text variant="note" bold color="amber">
          {availabilityNote}
        </Text>
      )}
    </View>
  );
  const face = (
    <Stack gap="xs">
      <Row gap="md">
        <StationDrawing thumbnail kind={pin.kind} height={compact ? 40 : 56} />
        <Stack gap="none" grow>
          <Row>
            <Text bold grow numberOfLines={1}>
              {pin.name}
            </Text>
            {pin.reliability !== null && <Score score={pin.reliability} />}
          </Row>
          <Text variant="note" color="quiet" numberOfLines={1}>
            {joinFacts([distance, driveTime, pin.address])}
          </Text>
          {!compact && offer}
        </Stack>
      </Row>
      {compact && offer}
      <CardReports match={match} now={now} isCondensed={isCondensed} />
    </Stack>
  );
  return (
    <Card style={[styles.card, style]}>
      {onOpen ? <Tappable onPress={() => onOpen(pin.id)}>{face}</Tappable> : face}
      <Row spread wrap>
        <Stack grow style={styles.status}>
          <StationStatus match={match} now={now} />
        </Stack>
        {children}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { gap: 0, padding: space.md, paddingBottom: 0 },
  status: { minWidth: '45%', paddingVertical: space.sm },
  offer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
}));
