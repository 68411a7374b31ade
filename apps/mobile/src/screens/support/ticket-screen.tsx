import { useNavigation } from '@react-navigation/native';
import type { Ticket } from '@urjapath/domain/support';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DiscardGuard } from '@/components/discard-guard';
import { Divider } from '@/components/divider';
import { MenuRow } from '@/components/menu-row';
import { Note } from '@/components/note';
import { orderIcons } from '@/components/orders/order-icons';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { TaskFooter } from '@/components/task-footer';
import { Text } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { describeFailure, joinFacts } from '@/i18n';
import { useTheme } from '@/theme';
import type { ScreenProps } from '@/types/navigation';
import { MessageBubble } from './message-bubble';
import { MessageFields } from './message-fields';
import { TicketHeading } from './ticket-heading';
import { ticketChange, useMessageDraft, useTicket, type MessageDraft } from './use-ticket';

function Summary({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closing = useAction('ticket.close', ticketChange);
  const { id, order, status } = ticket;
  return (
    <Card>
      <TicketHeading ticket={ticket} />
      {order && (
        <>
          <Divider />
          <MenuRow
            icon={orderIcons[order.kind]}
            tone="blue"
            title={order.title}
            detail={joinFacts([t(`purchase.kinds.${order.kind}`), order.reference])}
            onPress={() => navigation.navigate('Purchase', { purchaseId: order.id })}
          />
        </>
      )}
      {closing.error && <Note tone="red" message={describeFailure(closing.error)} />}
      {status !== 'closed' && (
        <Button
          kind="outline"
          small
          icon="checkmark"
          label={t('support.close')}
          busy={closing.busy}
          onPress={() => void closing.run({ ticketId: id })}
        />
      )}
    </Card>
  );
}

function Thread({ ticket, draft }: { ticket: Ticket; draft: MessageDraft }) {
  const { t } = useTranslation();
  const { space } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const shownCount = useRef(0);

  // Scrolling to the end would show only the reply form on a short screen.
  function scrollToNewMessage(index: number, offset: number) {
    if (index < shownCount.current) return;
    shownCount.current = index + 1;
    scroller.current?.scrollTo({ y: offset - space.lg, animated: false });
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: space.lg, padding: space.lg }}
    >
      <Summary ticket={ticket} />
      {ticket.messages.map((message, index) => (
        <View
          key={index}
          onLayout={({ nativeEvent }) => scrollToNewMessage(index, nativeEvent.layout.y)}
        >
          <MessageBubble message={message} />
        </View>
      ))}
      <Text variant="note" color="quiet" center aria-live="polite">
        {t(`support.next.${ticket.status}`)}
      </Text>
      <MessageFields draft={draft} label={t('support.reply')} />
    </ScrollView>
  );
}

export function TicketScreen({ route }: ScreenProps<'Ticket'>) {
  const { t } = useTranslation();
  const { ticketId } = route.params;
  const query = useTicket(ticketId);
  const draft = useMessageDraft();
  const replying = useAction('ticket.reply', ticketChange);

  const send = () =>
    draft.submit(async (message) => 'result' in (await replying.run({ ticketId, ...message })));

  const blocker = draft.attachments.adding.busy ? t('photos.preparing') : null;
  return (
    <Page
      scroll={!query.data}
      title={t('support.ticket')}
      subtitle={query.data?.reference}
      stale={query.stale}
      footer={
        query.data && (
          <TaskFooter
            label={t('support.sendReply')}
            task={replying}
            blocker={blocker}
            onPress={send}
          />
        )
      }
    >
      <QueryView query={query} skeletons={2}>
        {(ticket) => <Thread ticket={ticket} draft={draft} />}
      </QueryView>
      <DiscardGuard unsaved={draft.unsent} />
    </Page>
  );
}
