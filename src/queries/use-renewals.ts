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
import { useDetailMutation } from '@/queries/use-detail-mutation';
import { buildLeaseKey } from '@/queries/use-leases';

function buildReviewKey(renewalId: string) {
  return ['leases', 'renewal-review', renewalId];
}

export function useRenewalOptions(leaseId: string) {
  return useQuery({
    // A document change lifts the expiry block. A 'leases' hint refetches every query anyway.
    queryKey: ['documents', 'renewal-options', leaseId],
    queryFn: () => getRenewalOptions(leaseId),
  });
}

export function useAcceptOffer(leaseId: string) {
  return useDetailMutation(buildLeaseKey(leaseId), (acceptance: OfferAcceptanceRequest) =>
    acceptRenewalOffer(leaseId, acceptance),
  );
}

export function useDeclineOffer(leaseId: string) {
  return useDetailMutation(buildLeaseKey(leaseId), () => declineRenewalOffer(leaseId));
}

export function useWithdrawRenewal(leaseId: string) {
  return useDetailMutation(buildLeaseKey(leaseId), () => withdrawRenewal(leaseId));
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
    queryKey: buildReviewKey(renewalId),
    queryFn: () => getRenewalReview(renewalId),
  });
}

export function useApproveRenewal(renewalId: string) {
  return useDetailMutation(buildReviewKey(renewalId), () => approveRenewal(renewalId));
}

export function useRejectRenewal(renewalId: string) {
  return useDetailMutation(buildReviewKey(renewalId), (reason: string) =>
    rejectRenewal(renewalId, { reason }),
  );
}
