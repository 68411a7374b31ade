import type { Purchase } from '@urjapath/domain/purchases';
import { DAY } from '@urjapath/domain/time';
import { useTranslation } from 'react-i18next';
import { OrderVehicleLine } from '@/components/booking/order-vehicle-line';
import { Divider } from '@/components/divider';
import { FeatureCard } from '@/components/feature-card';
import { Icon } from '@/components/icon';
import { IconLine } from '@/components/icon-line';
import { OrderStatusPill } from '@/components/order-status-pill';
import { orderIcons } from '@/components/orders/order-icons';
import { Row, Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { useCountdown } from '@/hooks/use-now';
import { useOpenPurchase } from '@/hooks/use-open-purchase';
import { formatDateTime, formatTimer, joinFacts } from '@/i18n';

function Countdown({ to }: { to: number }) {
  const { t } = useTranslation();
  const left = useCountdown(to);
  if (left === 0) return <Text variant="title">{t('orders.next.started')}</Text>;
  return (
    <Stack gap="none">
      <Text role="timer" variant="figure">
        {left < DAY ? formatTimer(left) : t('orders.next.days', { count: Math.round(left / DAY) })}
      </Text>
      <Text>{t('orders.next.until')}</Text>
    </Stack>
  );
}

export function NextSlotCard({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const open = useOpenPurchase();
  const { kind, serviceAt } = purchase;
  return (
    <FeatureCard onPress={() => open(purchase)}>
      <Row spread wrap>
        <Text bold color="green">
          {t('orders.next.title')}
        </Text>
        <OrderStatusPill status={purchase.status} />
      </Row>
      <Stack gap="xs">
        <Text variant="section">{purchase.title}</Text>
        <IconLine
          icon={orderIcons[kind]}
          text={joinFacts([t(`purchase.kinds.${kind}`), formatDateTime(serviceAt)])}
        />
        <OrderVehicleLine purchase={purchase} />
      </Stack>
      <Countdown to={serviceAt} />
      <Divider />
      <Row>
        <Icon name="qr-code-outline" color="green" />
        <Text bold grow color="green">
          {t('orders.next.open')}
        </Text>
        <Icon name="chevron-forward" size={18} color="green" />
      </Row>
    </FeatureCard>
  );
}
