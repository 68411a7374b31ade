import { useIsFocused } from '@react-navigation/native';
import { typedMessage, type Ticket } from '@urjapath/domain/support';
import { SECOND } from '@urjapath/domain/time';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { Remote } from '@/hooks/remote';
import { useAttachments } from '@/hooks/use-attachments';
import { useLiveDoc } from '@/hooks/use-live';
import { useRequest } from '@/hooks/use-request';
import { getTicketPath } from '@/services/paths';
import { useAppSelector } from '@/store/hooks';
import { createSchemaResolver } from '@/utils/schema-resolver';

const GUEST_POLL = 10 * SECOND;

/** What any change to a ticket makes out of date. */
export const ticketChange = { refreshes: ['ticket.get', 'ticket.list'] } as const;

/** Follows a ticket: live for its signed-in owner, and by asking for a guest. */
export function useTicket(ticketId: string): Remote<Ticket | null> {
  const listening = useAppSelector((state) => state.auth.user !== null && state.account.adopted);
  const pollMs = useIsFocused() ? GUEST_POLL : 0;
  const live = useLiveDoc<Ticket>(listening ? getTicketPath(ticketId) : null, { keep: 'personal' });
  const asked = useRequest('ticket.get', listening ? null : { ticketId }, { pollMs });
  return listening ? live : asked;
}

const resolver = createSchemaResolver(z.object({ text: typedMessage }));

/** A message to support that is being written, with its photos. */
export function useMessageDraft() {
  const attachments = useAttachments();
  const { control, handleSubmit, getValues, reset, formState } = useForm({
    defaultValues: { text: '' },
    resolver,
  });
  const { photos } = attachments;

  /** Removes what was sent, and keeps whatever was typed or attached during the send. */
  function removeSent(sentText: string): void {
    const { text } = getValues();
    const unsentText = text.startsWith(sentText) ? text.slice(sentText.length).trimStart() : text;
    reset({ text: unsentText }, { keepDefaultValues: true });
    attachments.removeAll(photos);
  }

  /** `send` resolves to whether the message arrived. */
  function submit(send: (message: { text: string; photos: string[] }) => Promise<boolean>): void {
    const typedText = getValues('text');
    async function sendMessage(text: string) {
      if (await send({ text, photos })) removeSent(typedText);
    }
    // The form does not wait for the send, or it would mark a cleared draft as submitted.
    void handleSubmit(({ text }) => void sendMessage(text))();
  }

  return { control, attachments, unsent: formState.isDirty || photos.length > 0, submit };
}

export type MessageDraft = ReturnType<typeof useMessageDraft>;
