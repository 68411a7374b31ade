import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import { Row } from '@/components/stack';
import { useOnline } from '@/hooks/use-online';
import type { ConnectorChoice } from '@/hooks/use-station';
import { NavigateButton } from './navigate-button';
import type { SectionProps } from './sections/props';
import { connectorWords } from './words';

function obstacleTo({ status, price }: ConnectorChoice, closed: boolean) {
  if (closed) return 'closed';
  if (status !== 'available') return status;
  return price ? null : 'unpriced';
}

export function StationFooter({ station, standing, selected }: SectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();

  if (!selected) {
    return (
      <Footer>
        <NavigateButton to={station} />
      </Footer>
    );
  }

  const { connector } = selected;
  const obstacle = obstacleTo(selected, standing.status === 'closed');
  return (
    <Footer
      label={connector.label}
      value={connectorWords(connector)}
      reason={
        online ? obstacle && t(`station.obstacles.${obstacle}`) : t('components.needsConnection')
      }
    >
      <Row wrap>
        <Button
          grow
          kind="outline"
          label={t('station.scan')}
          disabled={!online}
          onPress={() => navigation.navigate('Scan')}
        />
        <Button
          grow
          label={t('station.charge')}
          disabled={!online || obstacle !== null}
          onPress={() =>
            navigation.navigate('ChargeAmount', {
              stationId: station.id,
              connectorId: connector.id,
            })
          }
        />
      </Row>
    </Footer>
  );
}
