import type { LucideIcon } from 'lucide-react-native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PartyPopper from 'lucide-react-native/icons/party-popper';

import type { Announcement, AnnouncementKind } from '@/api/generated';
import type { PillContent } from '@/components/ui/pill';
import { countDaysUntil, formatDay, formatTime, isPast, toDubaiTime } from '@/utils/dates';

/** What residents, staff and the preview have in common. */
export type Post = Omit<Announcement, 'isUnread' | 'hasRsvp'>;

export type EventPost = Post & { eventStart: string; eventEnd: string };

export type EventPhase = 'upcoming' | 'started' | 'ended' | 'cancelled';

export const KIND_PILLS: Record<AnnouncementKind, PillContent> = {
  notice: { label: 'Notice', tone: 'info' },
  event: { label: 'Event', tone: 'accent' },
};

export const KIND_ICONS: Record<AnnouncementKind, LucideIcon> = {
  notice: Megaphone,
  event: PartyPopper,
};

export const PHASE_PILLS: Record<Exclude<EventPhase, 'upcoming'>, PillContent> = {
  started: { label: 'On now', tone: 'success' },
  ended: { label: 'Ended', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

export function isEvent<Value extends Post>(post: Value): post is Value & EventPost {
  return post.eventStart !== null && post.eventEnd !== null;
}

export function getEventPhase(event: EventPost): EventPhase {
  if (event.isCancelled) return 'cancelled';
  if (isPast(event.eventEnd)) return 'ended';
  return isPast(event.eventStart) ? 'started' : 'upcoming';
}

/** "Fri 7:30 pm" within the coming week, otherwise "Fri 15 Jan, 7:30 pm". */
export function formatEventStart(start: string): string {
  const dayCount = countDaysUntil(start);
  const isThisWeek = dayCount >= 0 && dayCount < 7;
  const day = isThisWeek ? toDubaiTime(start).format('ddd') : `${formatDay(start)},`;
  return `${day} ${formatTime(start)}`;
}
