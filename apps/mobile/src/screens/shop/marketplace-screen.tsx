import { formatRupees } from '@urjapath/domain/money';
import { productCategories, type ProductCategory } from '@urjapath/domain/shop';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { Chip, ChipRow } from '@/components/chips';
import { Page } from '@/components/page';
import { PagedList } from '@/components/paged-list';
import { Row } from '@/components/stack';
import { StatusPill } from '@/components/status-pill';
import { Text } from '@/components/text';
import { usePagedRequest } from '@/hooks/use-paged-request';
import type { ScreenProps } from '@/types/navigation';
import { CartControl } from './cart-control';
import { ProductRow } from './product-row';
import { StockPill } from './stock-pill';
import { useCart } from './use-cart';

export function MarketplaceScreen({ navigation }: ScreenProps<'Marketplace'>) {
  const { t } = useTranslation();
  const { quantityOf } = useCart();
  const [category, setCategory] = useState<ProductCategory>();
  const list = usePagedRequest('shop.products', { category });

  return (
    <Page
      scroll={false}
      title={t('shop.title')}
      subtitle={t('shop.pricesWithGst')}
      action={<CartControl />}
      stale={list.stale}
    >
      <PagedList
        list={list}
        header={
          <ChipRow>
            {[undefined, ...productCategories].map((each) => (
              <Chip
                key={each ?? 'all'}
                label={t(`shop.categories.${each ?? 'all'}`)}
                selected={each === category}
                onPress={() => setCategory(each)}
              />
            ))}
          </ChipRow>
        }
        empty={{
          drawing: 'search',
          title: t('shop.none'),
          message: t(category ? 'shop.emptyCategory' : 'shop.empty'),
        }}
        cardOf={(product) => (
          <Card onPress={() => navigation.navigate('Product', { productId: product.id })}>
            <ProductRow product={product} size={88}>
              <Text variant="section">{formatRupees(product.pricePaise)}</Text>
              <Row wrap gap="xs">
                <StockPill stock={product.stock} />
                {quantityOf(product.id) > 0 && (
                  <StatusPill
                    tone="blue"
                    label={t('shop.inCart', { count: quantityOf(product.id) })}
                  />
                )}
              </Row>
            </ProductRow>
          </Card>
        )}
      />
    </Page>
  );
}
