import type { LucideIcon } from 'lucide-react-native';
import AirVent from 'lucide-react-native/icons/air-vent';
import Bug from 'lucide-react-native/icons/bug';
import Droplets from 'lucide-react-native/icons/droplets';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trees from 'lucide-react-native/icons/trees';
import Zap from 'lucide-react-native/icons/zap';

import type { TicketCategory, TicketStatus, TicketSummary, VisitWindow } from '@/api/generated';
import { buildNoLeaseState } from '@/components/layout/no-lease-state';
import type { PillContent } from '@/components/ui/pill';
import type { Tone } from '@/constants/theme';

export const PHOTO_TILE_SIZE = 72;

export const NO_HOME_STATE = buildNoLeaseState(
  "Once you've moved in, you can report anything that needs fixing here.",
);

export const TICKET_STATUSES: Record<TicketStatus, PillContent> = {
  open: { label: 'Open', tone: 'warning' },
  assigned: { label: 'Assigned', tone: 'accent' },
  in_progress: { label: 'In progress', tone: 'info' },
  resolved: { label: 'Resolved', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export const TICKET_CATEGORIES: Record<
  TicketCategory,
  { label: string; icon: LucideIcon; tone: Tone }
> = {
  ac: { label: 'AC', icon: AirVent, tone: 'accent' },
  plumbing: { label: 'Plumbing', icon: Droplets, tone: 'info' },
  electrical: { label: 'Electrical', icon: Zap, tone: 'warning' },
  pest: { label: 'Pests', icon: Bug, tone: 'danger' },
  common_area: { label: 'Common area', icon: Trees, tone: 'success' },
  other: { label: 'Other', icon: Ellipsis, tone: 'neutral' },
};

export const VISIT_WINDOWS: Record<VisitWindow, { label: string; summary: string }> = {
  morning: { label: 'Morning', summary: 'Morning visit' },
  afternoon: { label: 'Afternoon', summary: 'Afternoon visit' },
  evening: { label: 'Evening', summary: 'Evening visit' },
  any: { label: 'Any', summary: 'Any time' },
};

/** Returns the unit's code, or the community's name for a ticket about a shared area. */
export function getTicketLocation({ unitCode, communityName }: TicketSummary): string {
  return unitCode ?? communityName;
}

export function isFinished({ status }: TicketSummary): boolean {
  return status === 'closed' || status === 'cancelled';
}

export function isUnresolved({ status }: TicketSummary): boolean {
  return status === 'open' || status === 'assigned' || status === 'in_progress';
}

/** "This request is closed." or "This request is cancelled." */
export function describeFinishedTicket({ status }: TicketSummary): string {
  return `This request is ${TICKET_STATUSES[status].label.toLowerCase()}.`;
}
