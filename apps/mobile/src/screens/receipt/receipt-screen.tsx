import type { Purchase } from '@urjapath/domain/purchases';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Footer } from '@/components/footer';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { RefundList } from '@/components/refund-list';
import { Row } from '@/components/stack';
import { GetHelp } from '@/components/support/get-help';
import { usePurchase } from '@/hooks/use-purchase';
import { sentence } from '@/i18n';
import { makeStyles } from '@/theme';
import type { ScreenProps } from '@/types/navigation';
import { receiptActions } from './extras';
import { ReceiptCard } from './receipt-card';
import { useSharePicture } from './use-share-picture';

/** Where every rupee went, in one sentence. */
function MoneyNote({ purchase }: { purchase: Purchase }) {
  const { paidPaise, keptPaise, refundedPaise, closedAt } = purchase;
  if (closedAt === null || refundedPaise === 0 || purchase.funding) return null;
  const key = keptPaise > 0 ? 'receipt.partBack' : 'receipt.allBack';
  return (
    <Note
      tone="green"
      icon="shield-checkmark-outline"
      message={sentence(key, { paidPaise, keptPaise, refundedPaise })}
    />
  );
}

export function ReceiptScreen({ navigation, route }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = usePurchase(route.params.purchaseId);
  const paper = useRef<View>(null);
  const share = useSharePicture(paper);
  const fileName = `urjapath-${query.data?.reference}.png`;

  return (
    <Page
      title={t('receipt.title')}
      inset
      action={<GetHelp purchaseId={route.params.purchaseId} />}
      stale={query.stale}
      footer={
        query.data && (
          <Footer>
            {share.error && <Note tone="red" message={t('receipt.shareFailed')} />}
            <Row wrap>
              <Button
                kind="outline"
                grow
                icon="share-outline"
                label={t('receipt.share')}
                busy={share.busy}
                onPress={() => void share.run(fileName)}
              />
              <Button grow label={t('receipt.done')} onPress={navigation.goBack} />
            </Row>
          </Footer>
        )
      }
    >
      <QueryView query={query}>
        {(purchase) => (
          <>
            <View ref={paper} collapsable={false} style={styles.paper}>
              {purchase.voidReason && <Note message={t(`payment.${purchase.voidReason}`)} />}
              <MoneyNote purchase={purchase} />
              <ReceiptCard purchase={purchase} />
              <RefundList refunds={purchase.refunds} />
            </View>
            {receiptActions.map((Action, index) => (
              <Action key={index} purchase={purchase} />
            ))}
          </>
        )}
      </QueryView>
    </Page>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  // The picture needs a margin and a ground of its own.
  paper: { gap: space.md, margin: -space.lg, padding: space.lg, backgroundColor: colors.canvas },
}));
