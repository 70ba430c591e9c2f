import { useMutation, useQuery } from '@tanstack/react-query';

import {
  acceptRenewalOffer,
  approveRenewal,
  declineRenewalOffer,
  getOfferReview,
  getRenewalOptions,
  getRenewalReview,
  type OfferAcceptanceRequest,
  type OfferReview,
  rejectRenewal,
  reviseRenewalOffer,
  sendRenewalOffer,
  withdrawRenewal,
} from '@/api/generated';
import { useLeaseMutation } from '@/queries/use-leases';

export function useRenewalOptions(leaseId: string) {
  return useQuery({
    // A document change lifts the expiry block. A 'leases' hint refetches every query anyway.
    queryKey: ['documents', 'renewal-options', leaseId],
    queryFn: () => getRenewalOptions(leaseId),
  });
}

export function useAcceptOffer(leaseId: string) {
  return useLeaseMutation((acceptance: OfferAcceptanceRequest) =>
    acceptRenewalOffer(leaseId, acceptance),
  );
}

export function useDeclineOffer(leaseId: string) {
  return useLeaseMutation(() => declineRenewalOffer(leaseId));
}

export function useWithdrawRenewal(leaseId: string) {
  return useLeaseMutation(() => withdrawRenewal(leaseId));
}

export function useOfferReview(leaseId: string) {
  return useQuery({
    queryKey: ['leases', 'offer-review', leaseId],
    queryFn: () => getOfferReview(leaseId),
  });
}

/** Sends the lease's first offer, or revises the one in `review`. */
export function useSaveOffer(review: OfferReview) {
  const saveOffer = review.offer ? reviseRenewalOffer : sendRenewalOffer;
  return useMutation({
    mutationFn: (annualRent: number) => saveOffer(review.lease.id, { annualRent }),
  });
}

export function useRenewalReview(renewalId: string) {
  return useQuery({
    queryKey: ['leases', 'renewal-review', renewalId],
    queryFn: () => getRenewalReview(renewalId),
  });
}

export function useApproveRenewal(renewalId: string) {
  return useMutation({ mutationFn: () => approveRenewal(renewalId) });
}

export function useRejectRenewal(renewalId: string) {
  return useMutation({ mutationFn: (reason: string) => rejectRenewal(renewalId, { reason }) });
}
