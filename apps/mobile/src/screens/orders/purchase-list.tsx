import type { Purchase } from '@urjapath/domain/purchases';
import type { Instant } from '@urjapath/domain/time';
import type { ReactElement } from 'react';
import type { EmptyStateProps } from '@/components/empty-state';
import { PagedList } from '@/components/paged-list';
import { SectionHeading } from '@/components/section-heading';
import { Stack } from '@/components/stack';
import type { OrderList } from '@/hooks/use-orders';
import { formatMonth } from '@/i18n';

interface Props {
  list: OrderList;
  empty: EmptyStateProps;
  cardOf: (purchase: Purchase) => ReactElement;
  /** The time whose month a purchase is listed under. Without it there are no month headings. */
  monthBy?: (purchase: Purchase) => Instant;
  header?: ReactElement;
}

export function PurchaseList({ list, empty, cardOf, monthBy, header }: Props) {
  const monthOf = (purchase?: Purchase) => purchase && monthBy && formatMonth(monthBy(purchase));

  return (
    <PagedList
      list={list}
      empty={empty}
      header={header}
      cardOf={(item, index) => {
        const month = monthOf(item);
        return (
          <Stack gap="md">
            {!!month && month !== monthOf(list.data?.[index - 1]) && (
              <SectionHeading title={month} />
            )}
            {cardOf(item)}
          </Stack>
        );
      }}
    />
  );
}
