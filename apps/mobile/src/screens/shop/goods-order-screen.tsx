import { formatPhone, gstStates } from '@urjapath/domain/input';
import { formatRupees } from '@urjapath/domain/money';
import type { DeliveryAddress, GoodsOrder, Tracking } from '@urjapath/domain/shop';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Divider } from '@/components/divider';
import { FactRows } from '@/components/fact-rows';
import { OrderTimeline } from '@/components/order-timeline';
import { Outcome } from '@/components/outcome';
import { RefundList } from '@/components/refund-list';
import { SectionHeading } from '@/components/section-heading';
import { CancelOrder } from '@/components/shop/cancel-order';
import { TrackedOrder } from '@/components/shop/tracked-order';
import { Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { useToast } from '@/hooks/use-toast';
import { formatStateName, sentence } from '@/i18n';
import type { ScreenProps } from '@/types/navigation';
import { ProductRow } from './product-row';

const marks = {
  pending_payment: { tone: 'amber', icon: 'hourglass-outline' },
  placed: { tone: 'green', icon: 'checkmark' },
  shipped: { tone: 'blue', icon: 'cube-outline' },
  completed: { tone: 'green', icon: 'home-outline' },
  cancelled: { tone: 'grey', icon: 'close' },
  expired: { tone: 'grey', icon: 'hourglass-outline' },
} as const;

function TrackingCard({ tracking: { courier, number, url } }: { tracking: Tracking }) {
  const { t } = useTranslation();
  const toast = useToast();
  const cannotOpen = () => toast({ tone: 'amber', message: t('shop.tracking.cannotOpen') });
  return (
    <Card>
      <SectionHeading icon="navigate-outline" title={t('shop.tracking.title')} />
      <FactRows
        facts={[
          { label: t('shop.tracking.courier'), value: courier },
          { label: t('shop.tracking.number'), value: number },
        ]}
      />
      {!!url && (
        <Button
          small
          icon="open-outline"
          label={t('shop.tracking.open')}
          onPress={() => void Linking.openURL(url).catch(cannotOpen)}
        />
      )}
    </Card>
  );
}

function AddressCard({ address }: { address: DeliveryAddress }) {
  const { t } = useTranslation();
  const { name, phone, street, landmark, city, stateCode, pinCode } = address;
  const lines = [
    street,
    landmark,
    `${city}, ${formatStateName(gstStates[stateCode] ?? stateCode)} ${pinCode}`,
    formatPhone(phone),
  ];
  return (
    <Card>
      <SectionHeading icon="location-outline" title={t('shop.address.title')} />
      <Stack gap="none">
        <Text bold>{name}</Text>
        <Text selectable>{lines.filter(Boolean).join('\n')}</Text>
      </Stack>
    </Card>
  );
}

export function GoodsOrderScreen({ navigation, route }: ScreenProps<'GoodsOrder'>) {
  const { t } = useTranslation();
  const { purchaseId } = route.params;
  return (
    <TrackedOrder<GoodsOrder>
      title={t('purchase.kinds.goods')}
      kind="goods"
      purchaseId={purchaseId}
    >
      {({ state, items, tracking, address }, purchase) => (
        <>
          <Outcome
            {...marks[state]}
            title={t(`shop.states.${state}.title`)}
            message={t(`shop.states.${state}.message`)}
          />
          <RefundList refunds={purchase.refunds} />
          {state === 'shipped' && tracking && <TrackingCard tracking={tracking} />}
          <Card>
            {items.map(({ productId, quantity, pricePaise, ...product }) => (
              <ProductRow key={productId} product={product}>
                <Text color="quiet">{`${quantity} × ${formatRupees(pricePaise)}`}</Text>
              </ProductRow>
            ))}
            <Divider />
            <FactRows
              facts={[{ label: t('shop.total'), value: formatRupees(purchase.quote.totalPaise) }]}
            />
            <Button
              kind="outline"
              small
              icon="receipt-outline"
              label={t('shop.receipt')}
              onPress={() => navigation.navigate('Receipt', { purchaseId })}
            />
          </Card>
          <OrderTimeline purchase={purchase} />
          <AddressCard address={address} />
          {state === 'placed' && (
            <CancelOrder
              subject="shop"
              purchaseId={purchaseId}
              message={sentence('shop.cancel.message', { refundPaise: purchase.quote.totalPaise })}
            />
          )}
        </>
      )}
    </TrackedOrder>
  );
}
