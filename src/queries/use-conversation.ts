import { type QueryKey, useMutation } from '@tanstack/react-query';

import type { Message, NewMessageRequest, PaginatedMessageList } from '@/api/generated';
import { useIdempotencyKey } from '@/hooks/use-idempotency-key';
import { usePagedQuery } from '@/queries/paging';

interface ConversationSource {
  queryKey: QueryKey;
  /** The id of the ticket or enquiry. */
  id: string;
  listMessages: (id: string, params: { page: number }) => Promise<PaginatedMessageList>;
  addMessage: (
    id: string,
    message: NewMessageRequest,
    headers: { 'Idempotency-Key': string },
  ) => Promise<Message>;
}

export type Conversation = ReturnType<typeof useConversation>;

/** Returns the messages, newest first, and the mutation that adds one. */
export function useConversation({ queryKey, id, listMessages, addMessage }: ConversationSource) {
  const { headers, renewKey } = useIdempotencyKey();
  const messages = usePagedQuery({ queryKey, fetchPage: (page) => listMessages(id, { page }) });
  const sending = useMutation({
    mutationFn: (body: string) => addMessage(id, { body }, headers),
    onSuccess: renewKey,
  });

  /** Call when the text changes: an edited message is not a retry of the one that failed. */
  function discardFailedAttempt() {
    if (!sending.isError) return;
    sending.reset();
    renewKey();
  }

  return { messages, sending, discardFailedAttempt };
}
