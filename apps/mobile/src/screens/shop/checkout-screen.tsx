import type { PayChoice } from '@urjapath/domain/pay-choice';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BillView } from '@/components/bill';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { PayFooter } from '@/components/pay-footer';
import { ProviderChoice } from '@/components/provider-choice';
import { SectionHeading } from '@/components/section-heading';
import { useBuy } from '@/hooks/use-buy';
import { usePayChoice } from '@/hooks/use-pay-choice';
import type { ScreenProps } from '@/types/navigation';
import { AddressFields } from './address-fields';
import { UnpaidOrderNote } from './unpaid-order-note';
import { useAddressForm } from './use-address-form';
import { usePricedCart } from './use-cart';

export function CheckoutScreen({ navigation }: ScreenProps<'Checkout'>) {
  const { t } = useTranslation();
  const { items, bill, short, prices } = usePricedCart();
  const { control, handleSubmit } = useAddressForm();
  const { errors } = useFormState({ control });
  const choice = usePayChoice({ method: 'card' });
  const buying = useBuy('shop.buy');

  const order = (pay: PayChoice) =>
    handleSubmit(async (address) => {
      const outcome = await buying.buy({
        items: items.map(({ productId, quantity }) => ({ productId, quantity })),
        address,
        shownPaise: bill.totalPaise,
        pay,
      });
      if ('error' in outcome && outcome.error.code.startsWith('goods_')) prices.retry();
    })();

  return (
    <Page
      title={t('shop.checkout.title')}
      footer={
        <PayFooter
          amountPaise={items.length > 0 ? bill.totalPaise : null}
          blocker={short ? t('shop.checkout.short') : null}
          formError={Object.keys(errors).length > 0 ? t('shop.checkout.fixAddress') : null}
          choice={choice}
          buying={buying}
          onPay={order}
        >
          {short && (
            <Button
              kind="outline"
              label={t('shop.checkout.backToCart')}
              onPress={navigation.goBack}
            />
          )}
        </PayFooter>
      }
    >
      {!buying.busy && <UnpaidOrderNote />}
      <Card>
        <SectionHeading icon="location-outline" title={t('shop.address.title')} />
        <AddressFields control={control} />
      </Card>
      <Card>
        <SectionHeading icon="receipt-outline" title={t('shop.checkout.bill')} />
        <BillView bill={bill} />
      </Card>
      <Card>
        <ProviderChoice choice={choice} />
      </Card>
      <Note tone="green" icon="shield-checkmark-outline" message={t('shop.freeCancel')} />
    </Page>
  );
}
