import { textIn } from '@urjapath/domain/languages';
import type { ShopProduct } from '@urjapath/domain/shop';
import type { ReactNode } from 'react';
import { Row, Stack } from '@/components/stack';
import { Text } from '@/components/text';
import { useLanguage } from '@/hooks/use-language';
import { ProductPicture } from './product-picture';

interface Props {
  product: Pick<ShopProduct, 'name' | 'category'>;
  size?: number;
  /** Lines under the name. */
  children: ReactNode;
}

export function ProductRow({ product, size = 56, children }: Props) {
  const [language] = useLanguage();
  return (
    <Row gap="md">
      <ProductPicture category={product.category} size={size} />
      <Stack gap="xs" grow>
        <Text bold>{textIn(language, product.name)}</Text>
        {children}
      </Stack>
    </Row>
  );
}
