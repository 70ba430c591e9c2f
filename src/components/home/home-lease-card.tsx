import type { Home, LeaseCard } from '@/api/generated';
import { ActiveLeaseCard } from '@/components/home/active-lease-card';
import { ApplicationCard } from '@/components/home/application-card';
import { CancelledCard, EndedCard, RejectedCard } from '@/components/home/closed-lease-cards';
import { MovingInCard } from '@/components/home/moving-in-card';

export function HomeLeaseCard({ card, home }: { card: LeaseCard; home: Home }) {
  switch (card.lease.status) {
    case 'applied':
      return <ApplicationCard lease={card.lease} documents={home.identityDocuments} />;
    case 'approved':
      return <MovingInCard card={card} home={home} />;
    case 'active':
      return <ActiveLeaseCard card={card} />;
    case 'rejected':
      return <RejectedCard lease={card.lease} />;
    case 'cancelled':
      return <CancelledCard lease={card.lease} />;
    case 'ended':
      return <EndedCard lease={card.lease} />;
    case 'renewal_pending':
      // A pending renewal is the `renewalStage` of its predecessor's card.
      return null;
  }
}
