import Ban from 'lucide-react-native/icons/ban';

import type { StaffTicket } from '@/api/generated';
import { ReasonSheet } from '@/components/form/reason-sheet';
import { AssigneeRow } from '@/components/tickets/assignee-row';
import { isUnresolved } from '@/components/tickets/ticket';
import { Banner } from '@/components/ui/banner';
import { WriteButton } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { RoundButton } from '@/components/ui/round-button';
import { Row } from '@/components/ui/stack';
import { useIsOnline } from '@/hooks/use-device-status';
import { useDisclosure } from '@/hooks/use-disclosure';
import {
  useCancelStaffTicket,
  useResolveTicket,
  useStartTicket,
} from '@/queries/use-staff-tickets';
import { showError, showSuccess } from '@/utils/feedback';

/** The assignee, and the buttons that move the status forward. */
export function StaffTicketControls({ ticket }: { ticket: StaffTicket }) {
  const start = useStartTicket(ticket.id);
  const resolution = useResolveTicket(ticket.id);
  const resolveSheet = useDisclosure();
  const isInProgress = ticket.status === 'in_progress';

  function startWork() {
    start.mutate(undefined, {
      onSuccess: () => showSuccess('Marked as in progress'),
      onError: showError,
    });
  }

  async function resolveTicket() {
    await resolution.mutateAsync();
    showSuccess('Marked as resolved');
  }

  return (
    <>
      <AssigneeRow ticket={ticket} />
      {isUnresolved(ticket) && (
        <Row>
          <WriteButton
            label="Mark resolved"
            variant={isInProgress ? 'primary' : 'secondary'}
            isFlexible
            onPress={resolveSheet.open}
          />
          {!isInProgress && (
            <WriteButton
              label="Start work"
              isFlexible
              isLoading={start.isPending}
              onPress={startWork}
            />
          )}
        </Row>
      )}
      {ticket.status === 'resolved' && (
        <Banner tone="success" message="Waiting for the resident to rate the work." />
      )}
      <ConfirmSheet
        {...resolveSheet.sheetProps}
        title="Mark this as resolved?"
        message="The resident is asked to rate the work, and can send it back if it isn't fixed."
        confirmLabel="Mark resolved"
        onConfirm={resolveTicket}
      />
    </>
  );
}

export function CancelTicketButton({ ticket }: { ticket: StaffTicket }) {
  const cancellation = useCancelStaffTicket(ticket.id);
  const sheet = useDisclosure();
  const isOnline = useIsOnline();

  async function cancelTicket(reason: string) {
    await cancellation.mutateAsync(reason);
    showSuccess('Ticket cancelled');
  }

  return (
    <>
      {isUnresolved(ticket) && (
        <RoundButton icon={Ban} label="Cancel ticket" isDisabled={!isOnline} onPress={sheet.open} />
      )}
      <ReasonSheet
        {...sheet.sheetProps}
        title="Cancel this ticket?"
        message="The resident is sent your reason. A cancelled ticket can't be reopened."
        submitLabel="Cancel ticket"
        onSubmit={cancelTicket}
      />
    </>
  );
}
