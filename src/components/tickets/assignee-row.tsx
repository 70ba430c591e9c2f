import UserRound from 'lucide-react-native/icons/user-round';
import { ActivityIndicator } from 'react-native';

import type { StaffTicket } from '@/api/generated';
import { isUnresolved } from '@/components/tickets/ticket';
import { CardList } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import { colors } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-device-status';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useCurrentUser } from '@/providers/user-context';
import { useAssignTicket, useTicketAssignees } from '@/queries/use-staff-tickets';
import { showError, showSuccess } from '@/utils/feedback';

export function AssigneeRow({ ticket }: { ticket: StaffTicket }) {
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const sheet = useDisclosure();
  const assignees = useTicketAssignees(ticket.id);
  const assignment = useAssignTicket(ticket.id);
  const isAssignable = isUnresolved(ticket) && isOnline && !assignment.isPending;
  const options = (assignees.data ?? []).map(({ id, fullName }) => ({
    value: id,
    label: id === user.id ? `${fullName} (you)` : fullName,
  }));

  async function openSheet() {
    const { data, error } = assignees.data ? assignees : await assignees.refetch();
    if (data) sheet.open();
    else showError(error);
  }

  function assignTicket(assigneeId: string) {
    assignment.mutate(assigneeId, {
      onSuccess: ({ assigneeName }) => showSuccess(`Assigned to ${assigneeName}`),
      onError: showError,
    });
  }

  if (!ticket.assigneeName && !isUnresolved(ticket)) return null;
  return (
    <>
      <CardList>
        <ListRow
          icon={UserRound}
          tone={ticket.assigneeName ? 'accent' : 'warning'}
          title={ticket.assigneeName ?? 'Assign someone'}
          subtitle={ticket.assigneeName ? 'Assignee' : 'Nobody has this yet'}
          trailing={
            assignment.isPending && <ActivityIndicator aria-label="Saving" color={colors.success} />
          }
          onPress={isAssignable ? openSheet : undefined}
        />
      </CardList>
      <OptionSheet
        {...sheet.sheetProps}
        title="Assign to"
        options={options}
        value={ticket.assigneeId ?? ''}
        onChange={assignTicket}
      />
    </>
  );
}
