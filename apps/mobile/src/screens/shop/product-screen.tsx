import { useNavigation } from '@react-navigation/native';
import { textIn } from '@urjapath/domain/languages';
import { formatRupees } from '@urjapath/domain/money';
import { shopPolicy } from '@urjapath/domain/policy';
import { mostToOrder, type ShopProduct } from '@urjapath/domain/shop';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FactRows } from '@/components/fact-rows';
import { Footer } from '@/components/footer';
import { IconLine } from '@/components/icon-line';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { Row, Stack } from '@/components/stack';
import { Stepper } from '@/components/stepper';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { useRequest } from '@/hooks/use-request';
import { sentence } from '@/i18n';
import { useTheme } from '@/theme';
import type { ScreenProps } from '@/types/navigation';
import { CartControl } from './cart-control';
import { ProductPicture } from './product-picture';
import { StockPill } from './stock-pill';
import { useCart } from './use-cart';

const { deliveryPaise, freeDeliveryFromPaise, maxLines } = shopPolicy;

function Details({ product }: { product: ShopProduct }) {
  const { t } = useTranslation();
  const { compact } = useTheme();
  const [language] = useLanguage();
  const { pricePaise, warrantyMonths } = product;
  const delivery = pricePaise < freeDeliveryFromPaise ? 'shop.delivery.fee' : 'shop.delivery.free';
  return (
    <>
      <ProductPicture category={product.category} size={compact ? 120 : 200} wide />
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="section">
          {textIn(language, product.name)}
        </Text>
        <Row spread wrap>
          <Text variant="hero">{formatRupees(pricePaise)}</Text>
          <StockPill stock={product.stock} />
        </Row>
        <Text variant="note" color="quiet">
          {t('shop.product.gst', { percent: product.gstPercent })}
        </Text>
      </Stack>
      <Text>{textIn(language, product.description)}</Text>
      <Stack gap="sm">
        <IconLine
          icon="cube-outline"
          text={sentence(delivery, { deliveryPaise, freeDeliveryFromPaise })}
        />
        <IconLine icon="shield-checkmark-outline" text={t('shop.freeCancel')} />
      </Stack>
      <Card flat>
        <FactRows
          facts={[
            {
              label: t('shop.product.warranty'),
              value:
                warrantyMonths > 0
                  ? t('shop.product.months', { count: warrantyMonths })
                  : t('shop.product.noWarranty'),
            },
            { label: t('shop.product.origin'), value: product.countryOfOrigin },
            { label: t('shop.product.hsn'), value: product.hsn },
          ]}
        />
      </Card>
    </>
  );
}

function AddFooter({ product }: { product: ShopProduct }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lines, quantityOf, setQuantity } = useCart();
  const quantity = quantityOf(product.id);
  const most = mostToOrder(product);

  if (quantity === 0) {
    const full = lines.length >= maxLines ? t('shop.cart.full') : null;
    const reason = most === 0 ? t('shop.cart.gone') : full;
    return (
      <Footer reason={reason}>
        <Button
          icon="cart-outline"
          label={t('shop.add')}
          disabled={!!reason}
          onPress={() => setQuantity(product, 1)}
        />
      </Footer>
    );
  }
  return (
    <Footer>
      <Row wrap>
        <Stack style={{ flexGrow: 1 }}>
          <Stepper
            label={t('shop.quantity')}
            value={quantity}
            min={0}
            max={Math.max(most, quantity)}
            onChange={(next) => setQuantity(product, next)}
          />
        </Stack>
        <Button grow label={t('shop.cart.view')} onPress={() => navigation.navigate('Cart')} />
      </Row>
    </Footer>
  );
}

export function ProductScreen({ route }: ScreenProps<'Product'>) {
  const { t } = useTranslation();
  const found = useRequest('shop.lookUp', { productIds: [route.params.productId] });
  const product = found.data && (found.data[0] ?? null);
  return (
    <Page
      title={t('shop.product.title')}
      action={<CartControl />}
      stale={found.stale}
      footer={product && <AddFooter product={product} />}
    >
      <QueryView
        query={{ ...found, data: product }}
        empty={{ drawing: 'search', message: t('shop.cart.gone') }}
      >
        {(shown) => <Details product={shown} />}
      </QueryView>
    </Page>
  );
}
