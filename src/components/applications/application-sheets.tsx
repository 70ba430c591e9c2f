import type { Lease } from '@/api/generated';
import { ReasonSheet } from '@/components/form/reason-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { SheetControls } from '@/components/ui/sheet';
import {
  useApproveApplication,
  useCancelApprovedLease,
  useRejectApplication,
  useWithdrawApplication,
} from '@/queries/use-applications';
import { showSuccess } from '@/utils/feedback';
import { formatAmount } from '@/utils/numbers';

interface LeaseSheetProps extends SheetControls {
  lease: Lease;
}

export function WithdrawApplicationSheet({ lease, ...sheetProps }: LeaseSheetProps) {
  const withdrawal = useWithdrawApplication(lease.id);
  return (
    <ConfirmSheet
      {...sheetProps}
      title="Withdraw your application?"
      message={`${lease.unit.code} will be released, and someone else can apply for it.`}
      confirmLabel="Withdraw application"
      cancelLabel="Keep it"
      isDestructive
      onConfirm={async () => {
        await withdrawal.mutateAsync();
        showSuccess('Application withdrawn');
      }}
    />
  );
}

export function ApproveApplicationSheet({ lease, ...sheetProps }: LeaseSheetProps) {
  const approval = useApproveApplication(lease.id);
  return (
    <ConfirmSheet
      {...sheetProps}
      title="Approve this application?"
      message={`The applicant will have 7 days to pay the ${formatAmount(lease.depositAmount)} deposit for ${lease.unit.code}.`}
      confirmLabel="Approve application"
      onConfirm={async () => {
        await approval.mutateAsync();
        showSuccess('Application approved');
      }}
    />
  );
}

export function RejectApplicationSheet({ lease, ...sheetProps }: LeaseSheetProps) {
  const rejection = useRejectApplication(lease.id);
  return (
    <ReasonSheet
      {...sheetProps}
      title="Reject this application?"
      message={`${lease.unit.code} is listed again at once. The applicant will see your reason.`}
      submitLabel="Reject application"
      onSubmit={async (reason) => {
        await rejection.mutateAsync(reason);
        showSuccess('Application rejected');
      }}
    />
  );
}

export function CancelLeaseSheet({ lease, ...sheetProps }: LeaseSheetProps) {
  const cancellation = useCancelApprovedLease(lease.id);
  return (
    <ReasonSheet
      {...sheetProps}
      title="Cancel this lease?"
      message={`${lease.unit.code} is listed again, unpaid charges are voided and anything paid is flagged for refund. The applicant will see your reason.`}
      submitLabel="Cancel lease"
      onSubmit={async (reason) => {
        await cancellation.mutateAsync(reason);
        showSuccess('Lease cancelled');
      }}
    />
  );
}
