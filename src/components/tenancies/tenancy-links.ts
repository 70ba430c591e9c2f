import type { Href } from 'expo-router';

import type { QueueKind, Tenancy } from '@/api/generated';
import { countDaysUntil, formatDate } from '@/utils/dates';
import { formatPrice } from '@/utils/numbers';

interface TenancyLink {
  /** Gives the link the icon of its Queue item. */
  kind: QueueKind;
  title: string;
  subtitle?: string;
  href: Href;
}

/** Returns the screens on which staff can take this tenancy forward. */
export function buildTenancyLinks(tenancy: Tenancy): TenancyLink[] {
  const { lease, openMoveRequest: move } = tenancy;
  if (move) {
    const date = formatDate(move.scheduledDate ?? move.requestedDate);
    const subtitle = `${move.status === 'scheduled' ? 'Scheduled' : 'Requested'} for ${date}`;
    return move.type === 'in'
      ? [{ kind: 'move_in', title: 'Move-in', subtitle, href: `/staff/move-ins/${move.id}` }]
      : [{ kind: 'move_out', title: 'Move-out', subtitle, href: `/staff/move-outs/${move.id}` }];
  }
  if (lease.status === 'applied') {
    const href: Href = `/staff/applications/${lease.id}`;
    return [{ kind: 'application', title: 'Review the application', href }];
  }
  if (lease.status === 'renewal_pending') return [buildRenewalLink(lease.id)];
  if (lease.status !== 'active') return [];
  // A renewal and a move-out exclude each other.
  if (tenancy.pendingRenewalId) return [buildRenewalLink(tenancy.pendingRenewalId)];

  const moveOutLink: TenancyLink = {
    kind: 'move_out',
    title: 'Record a move-out',
    href: `/staff/tenancies/${lease.id}/move-out`,
  };
  const isOfferWindowOpen = countDaysUntil(tenancy.offerWindowStartDate) <= 0;
  return isOfferWindowOpen ? [buildOfferLink(tenancy), moveOutLink] : [moveOutLink];
}

function buildRenewalLink(renewalId: string): TenancyLink {
  return { kind: 'renewal', title: 'Open the renewal', href: `/staff/renewals/${renewalId}` };
}

function buildOfferLink({ lease, offeredRent }: Tenancy): TenancyLink {
  return {
    kind: 'renewal_offer',
    title: offeredRent === null ? 'Send a renewal offer' : 'Renewal offer',
    subtitle: offeredRent === null ? undefined : `Sent at ${formatPrice(offeredRent)} a year`,
    href: `/staff/renewal-offers/${lease.id}`,
  };
}
