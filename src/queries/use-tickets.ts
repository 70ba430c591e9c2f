import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  addTicketComment,
  cancelTicket,
  createTicket,
  getTicket,
  listTicketComments,
  listTickets,
  type ListTicketsParams,
  type NewTicketRequest,
  rateTicket,
  reopenTicket,
  type TicketSummary,
} from '@/api/generated';
import { findCachedRow, usePagedQuery } from '@/queries/paging';
import { useConversation } from '@/queries/use-conversation';
import { useDetailMutation } from '@/queries/use-detail-mutation';
import { getCachedHome } from '@/queries/use-home';

const LIST_KEY = ['tickets', 'list'];

function buildDetailKey(id: string) {
  return ['tickets', 'detail', id];
}

export function useTickets(filters: ListTicketsParams) {
  return usePagedQuery({
    queryKey: [...LIST_KEY, filters],
    fetchPage: (page) => listTickets({ ...filters, page }),
  });
}

export function useTicket(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: buildDetailKey(id),
    queryFn: () => getTicket(id),
    placeholderData: () => {
      const summary =
        findCachedRow<TicketSummary>(queryClient, LIST_KEY, id) ??
        getCachedHome(queryClient)?.openTickets.find((ticket) => ticket.id === id);
      return summary && { ...summary, events: [] };
    },
  });
}

export function useTicketConversation(id: string) {
  return useConversation({
    queryKey: ['tickets', 'comments', id],
    id,
    listMessages: listTicketComments,
    addMessage: addTicketComment,
  });
}

export function useCreateTicket(idempotencyKey: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (ticket: NewTicketRequest) =>
      createTicket(ticket, { 'Idempotency-Key': idempotencyKey }),
    onSuccess: (ticket) => queryClient.setQueryData(buildDetailKey(ticket.id), ticket),
  });
}

export function useCancelTicket(id: string) {
  return useDetailMutation(buildDetailKey(id), () => cancelTicket(id));
}

export function useRateTicket(id: string) {
  return useDetailMutation(buildDetailKey(id), (rating: number) => rateTicket(id, { rating }));
}

export function useReopenTicket(id: string) {
  return useDetailMutation(buildDetailKey(id), (body: string) => reopenTicket(id, { body }));
}
