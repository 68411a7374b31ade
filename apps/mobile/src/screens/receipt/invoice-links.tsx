import { useNavigation } from '@react-navigation/native';
import { isNote } from '@urjapath/domain/invoices';
import { formatRupees } from '@urjapath/domain/money';
import type { Purchase } from '@urjapath/domain/purchases';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '@/components/menu-group';
import { MenuRow } from '@/components/menu-row';
import { useRequest } from '@/hooks/use-request';
import { joinFacts } from '@/i18n';

function InvoiceMenu({ purchaseId }: { purchaseId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useRequest('invoice.ofPurchase', { purchaseId });
  const openInvoice = (invoiceId?: string) =>
    navigation.navigate('Invoice', { purchaseId, invoiceId });
  if (data?.length === 0) return null;
  return (
    <MenuGroup>
      {data?.map((invoice) => (
        <MenuRow
          key={invoice.id}
          icon={isNote(invoice) ? 'return-down-back-outline' : 'document-text-outline'}
          tone="blue"
          title={t(`invoice.forms.${invoice.form}`)}
          detail={joinFacts([invoice.number, formatRupees(invoice.bill.totalPaise)])}
          onPress={() => openInvoice(invoice.id)}
        />
      )) ?? (
        <MenuRow
          icon="document-text-outline"
          tone="blue"
          title={t('invoice.title')}
          detail={t('invoice.open')}
          onPress={openInvoice}
        />
      )}
    </MenuGroup>
  );
}

/** Links to a settled purchase's invoice and notes. A change to `keptPaise` refetches them. */
export function InvoiceLinks({ purchase: { id, bill, keptPaise } }: { purchase: Purchase }) {
  // A bill that was refunded in full later still has its lines, and its documents.
  const wasBilled = bill?.lines.some(({ netPaise }) => netPaise > 0);
  return wasBilled && <InvoiceMenu key={keptPaise} purchaseId={id} />;
}
