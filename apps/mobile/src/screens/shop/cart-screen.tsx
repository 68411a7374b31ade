import { textIn } from '@urjapath/domain/languages';
import { formatRupees } from '@urjapath/domain/money';
import { mostToOrder, shortOfFreeDelivery } from '@urjapath/domain/shop';
import { useTranslation } from 'react-i18next';
import { BillView } from '@/components/bill';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Footer } from '@/components/footer';
import { IconLine } from '@/components/icon-line';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { RoundControl } from '@/components/round-control';
import { Row } from '@/components/stack';
import { Stepper } from '@/components/stepper';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { sentence } from '@/i18n';
import type { ScreenProps } from '@/types/navigation';
import { ProductRow } from './product-row';
import { UnpaidOrderNote } from './unpaid-order-note';
import { usePricedCart, type PricedCart } from './use-cart';

function Line({
  line,
  onChange,
}: {
  line: PricedCart['lines'][number];
  onChange: (quantity: number) => void;
}) {
  const { t } = useTranslation();
  const [language] = useLanguage();
  const { product, quantity, seenPaise } = line;
  const { pricePaise } = product;
  const name = textIn(language, product.name);
  const most = mostToOrder(product);
  return (
    <Card>
      <ProductRow product={product}>
        <Text variant="lead" bold>
          {formatRupees(pricePaise * quantity)}
        </Text>
      </ProductRow>
      {quantity > most && (
        <Note
          tone="amber"
          message={most === 0 ? t('shop.cart.gone') : t('shop.cart.fewer', { count: most })}
        />
      )}
      {seenPaise !== pricePaise && (
        <Note message={sentence('shop.cart.newPrice', { seenPaise, pricePaise })} />
      )}
      <Row spread>
        <Stepper
          label={name}
          value={quantity}
          min={1}
          max={Math.max(most, quantity)}
          onChange={onChange}
        />
        <RoundControl
          icon="trash-outline"
          label={t('shop.cart.remove', { name })}
          onPress={() => onChange(0)}
        />
      </Row>
    </Card>
  );
}

export function CartScreen({ navigation }: ScreenProps<'Cart'>) {
  const { t } = useTranslation();
  const { lines, items, count, bill, short, prices, setQuantity } = usePricedCart();

  if (count === 0) {
    return (
      <Page title={t('shop.cart.title')}>
        <EmptyState
          drawing="gift"
          title={t('shop.cart.none')}
          message={t('shop.cart.empty')}
          action={{ label: t('shop.browse'), onPress: () => navigation.popTo('Marketplace') }}
        />
      </Page>
    );
  }
  const morePaise = shortOfFreeDelivery(items);
  return (
    <Page
      title={t('shop.cart.title')}
      stale={prices.stale}
      footer={
        <Footer
          label={t('shop.items', { count })}
          value={formatRupees(bill.totalPaise)}
          reason={short ? t('shop.cart.fix') : null}
        >
          <Button
            label={t('shop.cart.checkout')}
            disabled={short}
            onPress={() => navigation.navigate('Checkout')}
          />
        </Footer>
      }
    >
      <UnpaidOrderNote />
      {lines.map((line) => (
        <Line
          key={line.product.id}
          line={line}
          onChange={(quantity) => setQuantity(line.product, quantity)}
        />
      ))}
      <Card>
        <BillView bill={bill} />
        <IconLine
          icon="cube-outline"
          text={sentence(morePaise > 0 ? 'shop.delivery.nearlyFree' : 'shop.delivery.free', {
            morePaise,
          })}
        />
      </Card>
    </Page>
  );
}
