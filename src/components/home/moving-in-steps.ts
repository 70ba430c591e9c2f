import type { Href } from 'expo-router';

import type { Charge, IdentityDocument, Lease, LeaseCard } from '@/api/generated';
import { summarizeDocuments } from '@/components/home/identity-documents';
import { formatDay, formatRelativeDay, formatShortDate } from '@/utils/dates';
import { formatAmount } from '@/utils/numbers';
import { joinParts } from '@/utils/text';

/** "open" waits for the applicant, "waiting" for someone else, and "locked" for earlier steps. */
export type StepState = 'done' | 'open' | 'waiting' | 'locked';

export interface MovingInStep {
  state: StepState;
  title: string;
  subtitle: string;
  href?: Href;
  payableCharge?: Charge;
}

interface MovingInProgress extends Pick<LeaseCard, 'lease' | 'moveRequest'> {
  /** Undefined once the deposit is paid. */
  unpaidDeposit: Charge | undefined;
  documents: IdentityDocument[];
}

export function buildMovingInSteps(progress: MovingInProgress): MovingInStep[] {
  const { lease, unpaidDeposit, documents } = progress;
  return [
    {
      state: 'done',
      title: 'Application approved',
      subtitle: formatShortDate(lease.approvedAt ?? lease.createdAt),
    },
    { ...summarizeDocuments(documents), href: '/documents' },
    buildDepositStep(lease, unpaidDeposit),
    { ...buildMoveInStep(progress), href: `/leases/${lease.id}/move-in` },
    buildKeyStep(progress),
  ];
}

function buildDepositStep(lease: Lease, deposit: Charge | undefined): MovingInStep {
  if (!deposit) {
    return { state: 'done', title: 'Deposit paid', subtitle: formatAmount(lease.depositAmount) };
  }
  if (deposit.status === 'processing') {
    return {
      state: 'waiting',
      title: 'Confirming your deposit',
      subtitle: "We'll tell you when it clears",
      href: `/charges/${deposit.id}`,
    };
  }
  return {
    state: 'open',
    title: 'Pay the deposit',
    subtitle: `By ${formatShortDate(deposit.dueDate)}, to keep this home`,
    payableCharge: deposit,
  };
}

function buildMoveInStep({ moveRequest }: MovingInProgress): MovingInStep {
  if (moveRequest?.scheduledDate && moveRequest.status === 'scheduled') {
    return {
      state: 'done',
      title: 'Move-in confirmed',
      subtitle: formatDay(moveRequest.scheduledDate),
    };
  }
  if (moveRequest?.status === 'submitted') {
    return {
      state: 'waiting',
      title: 'Move-in requested',
      subtitle: `We're confirming ${formatDay(moveRequest.requestedDate)}`,
    };
  }
  return {
    state: 'open',
    title: 'Plan your move-in',
    subtitle: moveRequest?.rejectReason
      ? `Please send it again: ${moveRequest.rejectReason}`
      : 'Key date, utilities and contract',
  };
}

function buildKeyStep({ moveRequest, unpaidDeposit }: MovingInProgress): MovingInStep {
  const title = 'Collect your keys';
  const keyDate = moveRequest?.status === 'scheduled' ? moveRequest.scheduledDate : null;
  if (!keyDate) {
    const subtitle = unpaidDeposit ? 'After steps 3 and 4' : 'After step 4';
    return { state: 'locked', title, subtitle };
  }
  if (unpaidDeposit) return { state: 'locked', title, subtitle: 'After step 3' };
  return {
    state: 'open',
    title,
    subtitle: joinParts(formatRelativeDay(keyDate), formatDay(keyDate)),
  };
}
