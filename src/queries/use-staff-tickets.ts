import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  addStaffTicketComment,
  assignTicket,
  cancelStaffTicket,
  getStaffTicket,
  listStaffTicketComments,
  listStaffTickets,
  type ListStaffTicketsParams,
  listTicketAssignees,
  resolveTicket,
  type StaffTicketSummary,
  startTicket,
} from '@/api/generated';
import { findCachedRow, usePagedQuery } from '@/queries/paging';
import { useConversation } from '@/queries/use-conversation';
import { useDetailMutation } from '@/queries/use-detail-mutation';

const LIST_KEY = ['tickets', 'staff-list'];

function buildDetailKey(id: string) {
  return ['tickets', 'staff-detail', id];
}

export function useStaffTickets(filters: ListStaffTicketsParams) {
  return usePagedQuery({
    queryKey: [...LIST_KEY, filters],
    fetchPage: (page) => listStaffTickets({ ...filters, page }),
  });
}

export function useStaffTicket(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: buildDetailKey(id),
    queryFn: () => getStaffTicket(id),
    placeholderData: () => {
      const summary = findCachedRow<StaffTicketSummary>(queryClient, LIST_KEY, id);
      return summary && { ...summary, events: [] };
    },
  });
}

export function useStaffTicketConversation(id: string) {
  return useConversation({
    queryKey: ['tickets', 'staff-comments', id],
    id,
    listMessages: listStaffTicketComments,
    addMessage: addStaffTicketComment,
  });
}

export function useTicketAssignees(id: string) {
  return useQuery({
    queryKey: ['account', 'ticket-assignees', id],
    queryFn: () => listTicketAssignees(id),
  });
}

export function useAssignTicket(id: string) {
  return useDetailMutation(buildDetailKey(id), (assigneeId: string) =>
    assignTicket(id, { assigneeId }),
  );
}

export function useStartTicket(id: string) {
  return useDetailMutation(buildDetailKey(id), () => startTicket(id));
}

export function useResolveTicket(id: string) {
  return useDetailMutation(buildDetailKey(id), () => resolveTicket(id));
}

export function useCancelStaffTicket(id: string) {
  return useDetailMutation(buildDetailKey(id), (reason: string) =>
    cancelStaffTicket(id, { reason }),
  );
}
