import { formatRupees } from '@urjapath/domain/money';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { ItemRow } from '@/components/item-row';
import { Note } from '@/components/note';
import { OrderStatusPill } from '@/components/order-status-pill';
import { Page } from '@/components/page';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useGuestPurchases } from '@/hooks/use-purchase';
import { formatFullDateTime } from '@/i18n';
import { useOpenPurchase } from '@/navigation/open-purchase';
import type { ScreenProps } from '@/navigation/types';

export function GuestPurchasesScreen({ navigation }: ScreenProps<'GuestPurchases'>) {
  const { t } = useTranslation();
  const purchases = useGuestPurchases();
  const open = useOpenPurchase();
  const scan = () => navigation.popTo('Scan');
  return (
    <Page title={t('receipt.recent.title')}>
      {purchases.map((purchase) => (
        <Card key={purchase.id} onPress={() => open(purchase)}>
          <ItemRow
            icon="flash-outline"
            title={purchase.title}
            detail={formatFullDateTime(purchase.createdAt)}
          />
          <Row spread>
            <OrderStatusPill status={purchase.status} />
            <Text variant="section">
              {formatRupees(purchase.closedAt ? purchase.keptPaise : purchase.quote.totalPaise)}
            </Text>
          </Row>
        </Card>
      ))}
      {purchases.length > 0 ? (
        <Note message={t('receipt.recent.onThisPhone')} />
      ) : (
        <EmptyState
          drawing="orders"
          message={t('receipt.recent.empty')}
          action={{ label: t('scan.title'), onPress: scan }}
        />
      )}
    </Page>
  );
}
