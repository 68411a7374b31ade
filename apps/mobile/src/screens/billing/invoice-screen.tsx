import { findOriginal, type Invoice } from '@urjapath/domain/invoices';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { useSharePdf } from '@/hooks/use-exports';
import { useRequest } from '@/hooks/use-request';
import { useUser } from '@/hooks/use-user';
import { sentence } from '@/i18n';
import type { ScreenProps } from '@/types/navigation';
import { InvoiceCards } from './invoice-cards';
import { buildInvoiceContent } from './invoice-content';
import { renderInvoiceHtml } from './invoice-html';

function ShareFooter({ invoice, original }: { invoice: Invoice; original: Invoice }) {
  const { t } = useTranslation();
  const { run, busy, error } = useSharePdf();
  // Two sellers can issue the same number, so the order reference makes the file name unique.
  const fileName = `${invoice.number.replaceAll('/', '-')}-${invoice.reference}.pdf`;
  return (
    <Footer>
      {error && <Note tone="red" message={t('invoice.shareFailed')} />}
      <Button
        icon="share-outline"
        label={t('invoice.share')}
        busy={busy}
        onPress={() => void run(fileName, renderInvoiceHtml(invoice, original))}
      />
    </Footer>
  );
}

function BillingHint() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useRequest('billing.get', useUser() && {});
  if (data?.details !== null) return null;
  return (
    <Note icon="briefcase-outline" message={t('invoice.forBusiness')}>
      <Button
        kind="outline"
        small
        label={t('invoice.addBilling')}
        onPress={() => navigation.navigate('BillingDetails')}
      />
    </Note>
  );
}

export function InvoiceScreen({ route }: ScreenProps<'Invoice'>) {
  const { t } = useTranslation();
  const { purchaseId, invoiceId = purchaseId } = route.params;
  const query = useRequest('invoice.ofPurchase', { purchaseId });
  const invoice = query.data?.find(({ id }) => id === invoiceId);
  const original = query.data && invoice && findOriginal(query.data, invoice);
  return (
    <Page
      inset
      title={invoice ? t(`invoice.forms.${invoice.form}`) : t('invoice.title')}
      subtitle={invoice?.number}
      stale={query.stale}
      footer={invoice && original && <ShareFooter invoice={invoice} original={original} />}
    >
      <QueryView
        query={query}
        empty={{ drawing: 'orders', title: t('invoice.none'), message: t('invoice.empty') }}
      />
      {invoice && original && (
        <InvoiceCards content={buildInvoiceContent(sentence, invoice, original)} />
      )}
      {invoice?.form === 'tax_invoice' && !invoice.buyer && <BillingHint />}
    </Page>
  );
}
