import type { Purchase } from '@urjapath/domain/purchases';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router-dom';
import { joinParts } from '../../i18n/format';
import { getOrderLink } from '../links';

type OrderRow = Pick<Purchase, 'reference' | 'kind' | 'title'> & { purchaseId: string };

export function OrderCell({ row }: { row: OrderRow }) {
  const { t } = useTranslation();
  return (
    <>
      <Link to={getOrderLink(row.purchaseId)} className="link inline-block py-1">
        {row.reference}
      </Link>
      <span className="block text-[0.8125rem] wrap-anywhere text-quiet">
        {joinParts(t(`terms.orderKinds.${row.kind}`), row.title)}
      </span>
    </>
  );
}
