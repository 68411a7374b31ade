import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Footer } from '@/components/footer';
import { IconLine } from '@/components/icon-line';
import { Page } from '@/components/page';
import { PagedList } from '@/components/paged-list';
import { Text } from '@/components/text';
import { usePagedRequest } from '@/hooks/use-paged-request';
import type { ScreenProps } from '@/types/navigation';
import { TicketHeading } from './ticket-heading';

export function TicketsScreen({ navigation }: ScreenProps<'Tickets'>) {
  const { t } = useTranslation();
  const list = usePagedRequest('ticket.list', {}, { isPersonal: true });

  return (
    <Page
      scroll={false}
      title={t('support.title')}
      stale={list.stale}
      footer={
        <Footer>
          <Button
            icon="chatbubble-ellipses-outline"
            label={t('support.write')}
            onPress={() => navigation.navigate('NewTicket')}
          />
        </Footer>
      }
    >
      <PagedList
        list={list}
        empty={{ drawing: 'chat', title: t('support.none'), message: t('support.empty') }}
        cardOf={(ticket) => (
          <Card onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}>
            <TicketHeading ticket={ticket} />
            <Text numberOfLines={2}>{ticket.preview}</Text>
            {ticket.order && (
              <IconLine icon="receipt-outline" color="quiet" text={ticket.order.title} />
            )}
          </Card>
        )}
      />
    </Page>
  );
}
