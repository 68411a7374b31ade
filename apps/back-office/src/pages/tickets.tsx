import { useMutation } from '@tanstack/react-query';
import {
  ticketStatuses,
  type TicketMessage,
  type TicketStatus,
  type TicketSummary,
} from '@urjapath/domain/support';
import { chatbubblesOutline } from 'ionicons/icons';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router-dom';
import { Badge } from '../components/badge';
import { Button } from '../components/button';
import { FilterChips } from '../components/controls';
import { Page, Section } from '../components/layout';
import { ItemText, Property, PropertyList } from '../components/lists';
import { Drawer } from '../components/modal';
import { Notice } from '../components/notice';
import { Photos } from '../components/photos';
import { QueryState } from '../components/query-state';
import { PagedTable, type Column } from '../components/table';
import { useShowToast } from '../components/toast';
import { ActionButton } from '../forms/action';
import { RequestForm } from '../forms/request-form';
import { TextField } from '../forms/text-fields';
import { useRequestMutation, useRequestQuery } from '../hooks/requests';
import { useSearchParam } from '../hooks/search-param';
import { formatContact, formatDateTime, formatError, joinParts } from '../i18n/format';
import { getOrderLink } from './links';

const STATUS_TONES = { open: 'amber', answered: 'blue', closed: 'grey' } as const;

function TicketStatusBadge({ status }: { status: TicketStatus }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]}>{t(`tickets.statuses.${status}`)}</Badge>;
}

function MessageBubble({ message }: { message: TicketMessage }) {
  const { t } = useTranslation();
  return (
    <li
      className={`w-fit max-w-[85%] space-y-2 rounded-2xl p-3 ${message.from === 'support' ? 'ml-auto bg-green-wash' : 'border bg-card'}`}
    >
      <p className="text-xs">
        {joinParts(t(`tickets.senders.${message.from}`), formatDateTime(message.at))}
      </p>
      <p className="whitespace-pre-wrap text-heading">{message.text}</p>
      <Photos photoIds={message.photoIds} />
    </li>
  );
}

function ReplyField({ onChange }: { onChange(text: string): void }) {
  const { t } = useTranslation();
  const text: string = useWatch({ name: 'text' });
  useEffect(() => onChange(text), [onChange, text]);
  return <TextField name="text" isMultiline label={t('tickets.reply')} />;
}

function ReplyForm({ ticketId }: { ticketId: string }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  // Keys the form, so that it is emptied after each reply.
  const [replyCount, setReplyCount] = useState(0);
  const [draft, setDraft] = useState('');
  const reply = useRequestMutation('staff.ticket.reply');
  const close = useRequestMutation('staff.ticket.close');
  const replyAndClose = useMutation({
    async mutationFn() {
      await reply.mutateAsync({ ticketId, text: draft });
      setReplyCount(replyCount + 1);
      await close.mutateAsync({ ticketId });
      showToast(t('tickets.sentAndClosed'));
    },
  });
  return (
    <fieldset disabled={replyAndClose.isPending} className="card grid min-w-0 gap-2 p-4">
      <RequestForm
        key={replyCount}
        request="staff.ticket.reply"
        defaultValues={{ ticketId, text: '' }}
        submitLabel={t('tickets.send')}
        onSuccess={() => setReplyCount(replyCount + 1)}
      >
        <ReplyField onChange={setDraft} />
      </RequestForm>
      {replyAndClose.error && <Notice tone="red">{formatError(replyAndClose.error)}</Notice>}
      {draft.trim() ? (
        <Button onClick={() => replyAndClose.mutate()}>{t('tickets.sendAndClose')}</Button>
      ) : (
        <ActionButton
          request="staff.ticket.close"
          isRoutine
          title={t('tickets.close')}
          description={t('tickets.closeDescription')}
          defaultValues={{ ticketId }}
        />
      )}
    </fieldset>
  );
}

function TicketDrawer({ ticketId, onClose }: { ticketId: string; onClose(): void }) {
  const { t } = useTranslation();
  const query = useRequestQuery('staff.ticket.get', { ticketId });
  return (
    <Drawer
      title={t('tickets.drawerTitle', { reference: query.data?.ticket.reference ?? '' })}
      onClose={onClose}
    >
      <QueryState query={query}>
        {({ ticket, contact }) => (
          <>
            <Section
              title={t(`tickets.categories.${ticket.category}`)}
              actions={<TicketStatusBadge status={ticket.status} />}
            >
              <PropertyList>
                <Property label={t('common.driver')}>
                  {contact ? formatContact(contact) : t('tickets.guest')}
                </Property>
                <Property label={t('orders.order')}>
                  {ticket.order && (
                    <Link className="link" to={getOrderLink(ticket.order.id)} target="_blank">
                      {joinParts(ticket.order.reference, ticket.order.title)}
                    </Link>
                  )}
                </Property>
              </PropertyList>
            </Section>
            <ol className="space-y-3">
              {ticket.messages.map((message, index) => (
                <MessageBubble key={index} message={message} />
              ))}
            </ol>
            {ticket.status !== 'closed' && <ReplyForm ticketId={ticketId} />}
          </>
        )}
      </QueryState>
    </Drawer>
  );
}

export default function TicketsPage() {
  const { t } = useTranslation();
  const [ticketId, selectId] = useSearchParam('id');
  const [status, setStatus] = useState<TicketStatus>('open');
  const columns: Column<TicketSummary>[] = [
    {
      header: t('tickets.lastMessage'),
      render: (ticket) => (
        <ItemText
          title={ticket.preview}
          subtitle={joinParts(t(`tickets.categories.${ticket.category}`), ticket.order?.title)}
        />
      ),
    },
    { header: t('common.reference'), isSecondary: true, render: (ticket) => ticket.reference },
    {
      header: t('tickets.updated'),
      isSecondary: true,
      render: (ticket) => formatDateTime(ticket.updatedAt),
    },
    {
      header: t('common.status'),
      render: (ticket) => <TicketStatusBadge status={ticket.status} />,
    },
  ];
  return (
    <Page title={t('tickets.title')} subtitle={t('tickets.subtitle')}>
      <FilterChips
        label={t('common.status')}
        options={ticketStatuses}
        value={status}
        getLabel={(option) => t(`tickets.statuses.${option}`)}
        onChange={setStatus}
      />
      <PagedTable
        request="staff.ticket.list"
        input={{ status }}
        label={t('tickets.title')}
        emptyIcon={chatbubblesOutline}
        emptyMessage={t('tickets.empty')}
        columns={columns}
        onSelect={({ id }) => selectId(id)}
      />
      {ticketId && <TicketDrawer ticketId={ticketId} onClose={() => selectId(null)} />}
    </Page>
  );
}
