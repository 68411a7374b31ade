import { PLATFORM } from '@urjapath/domain/flags';
import type { Purchase } from '@urjapath/domain/purchases';
import { likelyCategory } from '@urjapath/domain/support';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/chips';
import { DiscardGuard } from '@/components/discard-guard';
import { FieldFrame } from '@/components/field-frame';
import { HelplineButton } from '@/components/helpline-button';
import { Note } from '@/components/note';
import { Page } from '@/components/page';
import { TaskFooter } from '@/components/task-footer';
import { useAction } from '@/hooks/use-action';
import { usePurchase } from '@/hooks/use-purchase';
import { useUser } from '@/hooks/use-user';
import type { ScreenProps } from '@/types/navigation';
import { Answers } from './answers';
import { useArticles } from './articles';
import { useCategories } from './categories';
import { MessageFields } from './message-fields';
import { OrderChoice } from './order-choice';
import { ticketChange, useMessageDraft } from './use-ticket';

type Props = ScreenProps<'NewTicket'>;

function TicketForm({ navigation, route, about }: Props & { about?: Purchase | null }) {
  const { t } = useTranslation();
  const user = useUser();
  const draft = useMessageDraft();
  const opening = useAction('ticket.open', ticketChange);
  const [chosenOrder, chooseOrder] = useState<Purchase | null>();
  const [chosenCategory, chooseCategory] = useState(route.params?.category);
  const [ticketId, setTicketId] = useState<string>();

  const order = chosenOrder === undefined ? about : chosenOrder;
  const purchaseId = (chosenOrder === undefined ? route.params?.orderId : chosenOrder?.id) ?? null;
  const category = chosenCategory ?? (order ? likelyCategory(order) : 'other');
  const categories = useCategories(category);
  const answers = useArticles().filter((article) => article.category === category);

  useEffect(() => {
    if (ticketId) navigation.replace('Ticket', { ticketId });
  }, [navigation, ticketId]);

  const send = () =>
    draft.submit(async (message) => {
      const outcome = await opening.run({ category, purchaseId, ...message });
      if ('result' in outcome) setTicketId(outcome.result.ticketId);
      return 'result' in outcome;
    });

  const blocker = draft.attachments.adding.busy ? t('photos.preparing') : null;
  return (
    <Page
      title={t('support.getHelp')}
      footer={
        <TaskFooter label={t('support.send')} task={opening} blocker={blocker} onPress={send} />
      }
    >
      <OrderChoice orderId={purchaseId} order={order} onChoose={chooseOrder} />
      <FieldFrame label={t('support.category')}>
        <ChipRow wrap>
          {categories.map((each) => (
            <Chip
              key={each}
              label={t(`support.categories.${each}`)}
              selected={each === category}
              onPress={() => chooseCategory(each)}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      {/* The form closes once it is sent, so later input would be lost. */}
      <MessageFields readOnly={opening.busy} draft={draft} label={t('support.message.label')} />
      {!user && <Note message={t('support.guestNote')} />}
      <HelplineButton operatorId={order?.operatorId ?? PLATFORM} />
      <Answers icon="bulb-outline" title={t('help.quick')} articles={answers} />
      <DiscardGuard unsaved={draft.unsent && !ticketId} />
    </Page>
  );
}

function AboutOrder({ orderId, ...props }: Props & { orderId: string }) {
  return <TicketForm {...props} about={usePurchase(orderId).data} />;
}

export function NewTicketScreen(props: Props) {
  const orderId = props.route.params?.orderId;
  return orderId ? <AboutOrder {...props} orderId={orderId} /> : <TicketForm {...props} />;
}
