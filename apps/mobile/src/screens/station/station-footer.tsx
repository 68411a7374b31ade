import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import { RoundControl } from '@/components/round-control';
import { Row } from '@/components/stack';
import { NavigateButton } from '@/components/station/navigate-button';
import { connectorWords } from '@/components/station/words';
import { useOnline } from '@/hooks/use-online';
import type { ConnectorChoice } from '@/hooks/use-station';
import { useTheme } from '@/theme';
import { BookButton, canBook } from './booking-actions';
import { ImmediateFooter } from './immediate-footer';
import type { SectionProps } from './sections/props';

/** The translation key of the reason why a charge cannot be started now, or null. */
function getObstacleKey({ status, price, startBlocker }: ConnectorChoice, isClosed: boolean) {
  if (isClosed) return 'station.obstacles.closed';
  if (startBlocker) return `errors.${startBlocker}` as const;
  if (status !== 'available') return `station.obstacles.${status}` as const;
  return price ? null : 'station.obstacles.unpriced';
}

export function StationFooter(at: SectionProps) {
  const { station, standing, selected } = at;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const { compact } = useTheme();

  if (!selected) {
    if (canBook(at, 'swap')) return <ImmediateFooter at={at} type="swap" />;
    if (canBook(at, 'fuel')) return <ImmediateFooter at={at} type="fuel" />;
    return (
      <Footer>
        <NavigateButton to={station} />
      </Footer>
    );
  }

  const { connector } = selected;
  const obstacle = getObstacleKey(selected, standing.status === 'closed');
  return (
    <Footer
      label={connector.label}
      value={connectorWords(connector)}
      reason={online ? obstacle && t(obstacle) : t('components.needsConnection')}
    >
      <Row wrap>
        <RoundControl
          icon="qr-code-outline"
          label={t('station.scan')}
          onPress={() => navigation.navigate('Scan')}
        />
        <Button
          grow
          small={compact}
          kind={canBook(at, 'charge') ? 'outline' : 'main'}
          label={t('station.charge')}
          disabled={!online || obstacle !== null}
          onPress={() =>
            navigation.navigate('ChargeAmount', {
              stationId: station.id,
              connectorId: connector.id,
            })
          }
        />
        <BookButton grow small={compact} at={at} type="charge" />
      </Row>
    </Footer>
  );
}
