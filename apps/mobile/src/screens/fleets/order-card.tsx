import { useNavigation } from '@react-navigation/native';
import { formatRupees } from '@urjapath/domain/money';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { IconLine } from '@/components/icon-line';
import { ItemRow } from '@/components/item-row';
import { OrderStatusPill } from '@/components/order-status-pill';
import { orderIcons } from '@/components/orders/order-icons';
import { Row, Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { vehicleName } from '@/components/vehicle-words';
import { formatDateTime, joinFacts } from '@/i18n';
import { formatMemberName } from './format';
import type { FleetOrder, Members } from './use-fleet';

export function FleetOrderCard({ order, members }: { order: FleetOrder; members: Members }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: purchaseId, funding, vehicle } = order;
  return (
    <Card onPress={() => navigation.navigate('FleetOrder', { purchaseId })}>
      <ItemRow
        icon={orderIcons[order.kind]}
        title={formatMemberName(members.findMember(funding.memberId))}
        detail={vehicle ? vehicleName(vehicle) : undefined}
      />
      <Stack gap="xs">
        <IconLine
          icon="location-outline"
          text={joinFacts([order.title, formatDateTime(order.serviceAt)])}
        />
        {funding.anomalies.map((anomaly) => (
          <IconLine
            key={anomaly}
            icon="flag-outline"
            color="amber"
            text={t(`fleets.anomalies.${anomaly}`)}
          />
        ))}
      </Stack>
      <Row spread wrap>
        <Text variant="section">{formatRupees((order.bill ?? order.quote).totalPaise)}</Text>
        <OrderStatusPill status={order.status} />
      </Row>
    </Card>
  );
}
