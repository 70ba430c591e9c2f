import { useEffect, useState } from 'react';

import type { OwnCharge } from '@/api/generated';
import { useSubmissionTime } from '@/stores/payment-store';

const CONFIRMATION_TIMEOUT_MS = 60_000;

export type ChargeStage = 'due' | 'confirming' | 'slow' | 'processing' | 'failed' | 'paid' | 'void';

/** A payment that the sheet submitted on this phone. */
interface Submission {
  time: number;
  hasTimedOut: boolean;
}

export function useSubmission(chargeId: string): Submission | null {
  const time = useSubmissionTime(chargeId);
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (time === undefined) return;
    const deadline = time + CONFIRMATION_TIMEOUT_MS;
    const timer = setTimeout(() => setNow(deadline), deadline - Date.now());
    return () => clearTimeout(timer);
  }, [time]);

  return time === undefined ? null : { time, hasTimedOut: now >= time + CONFIRMATION_TIMEOUT_MS };
}

export function getChargeStage(
  { status, failedAt }: Pick<OwnCharge, 'status' | 'failedAt'>,
  submission: Submission | null,
): ChargeStage {
  if (status === 'paid' || status === 'void') return status;
  if (!submission) return failedAt ? 'failed' : status;
  // An earlier failure is a card that was declined in the sheet, before the one it accepted.
  // The phone's clock can be wrong, so after the timeout any failure counts.
  if (failedAt && (Date.parse(failedAt) >= submission.time || submission.hasTimedOut)) {
    return 'failed';
  }
  return submission.hasTimedOut ? 'slow' : 'confirming';
}

export function isPayable(stage: ChargeStage): boolean {
  return stage === 'due' || stage === 'failed';
}
