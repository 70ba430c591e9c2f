import MapPin from 'lucide-react-native/icons/map-pin';
import Pin from 'lucide-react-native/icons/pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import {
  type EventPost,
  getEventPhase,
  isEvent,
  KIND_PILLS,
  PHASE_PILLS,
  type Post,
} from '@/components/news/post';
import { Banner } from '@/components/ui/banner';
import { Card, CardList } from '@/components/ui/card';
import { CommunityMap } from '@/components/ui/community-map';
import { DateTile } from '@/components/ui/date-tile';
import { Icon } from '@/components/ui/icon';
import { LinkedText } from '@/components/ui/linked-text';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import {
  formatAge,
  formatDay,
  formatRelativeDay,
  formatTime,
  formatTimeRange,
  toDubaiTime,
} from '@/utils/dates';
import { formatCount, formatNumber } from '@/utils/numbers';
import { joinParts } from '@/utils/text';

interface PostContentProps {
  post: Post;
  /** Shown beside an event's date. */
  dateAction?: ReactNode;
  /** Shown under the title. */
  children?: ReactNode;
}

export function PostContent({ post, dateAction, children }: PostContentProps) {
  return (
    <>
      <Column gap="sm">
        <Row isWrapping>
          <Pill {...KIND_PILLS[post.kind]} />
          {post.isPinned && <Pill label="Pinned" icon={Pin} tone="warning" />}
          {isEvent(post) && <PhasePill event={post} />}
        </Row>
        <Text variant="title" role="heading">
          {post.title}
        </Text>
        {!isEvent(post) && (
          <Text variant="small" color="textSecondary">
            {joinParts(post.community.name, formatAge(post.publishedAt))}
          </Text>
        )}
      </Column>
      {children}
      {isEvent(post) ? (
        <EventDetails event={post} dateAction={dateAction} />
      ) : (
        <LinkedText>{post.body}</LinkedText>
      )}
    </>
  );
}

function PhasePill({ event }: { event: EventPost }) {
  const phase = getEventPhase(event);
  if (phase !== 'upcoming') return <Pill {...PHASE_PILLS[phase]} />;
  return <Pill label={formatRelativeDay(event.eventStart)} />;
}

function EventDetails({ event, dateAction }: { event: EventPost; dateAction: ReactNode }) {
  const { eventStart, eventEnd } = event;
  const lastsSeveralDays = toDubaiTime(eventEnd).diff(eventStart, 'hours') >= 18;
  const times = lastsSeveralDays
    ? `${formatTime(eventStart)} – ${formatDay(eventEnd)}, ${formatTime(eventEnd)}`
    : formatTimeRange(eventStart, eventEnd);
  return (
    <>
      {event.isCancelled && (
        <Banner tone="danger" message="This event has been cancelled. We're sorry." />
      )}
      <CardList>
        <ListRow
          leading={<DateTile date={eventStart} />}
          title={toDubaiTime(eventStart).format('dddd D MMM')}
          subtitle={times}
          trailing={dateAction}
        />
        <ListRow icon={MapPin} title={event.venue} subtitle={event.community.name} />
      </CardList>
      {!event.isCancelled && <Attendance event={event} />}
      <Section title="About">
        <LinkedText color="textSecondary">{event.body}</LinkedText>
      </Section>
      <CommunityMap community={event.community} />
    </>
  );
}

function Attendance({ event }: { event: EventPost }) {
  const { rsvpCount, capacity, remainingCapacity } = event;
  const phase = getEventPhase(event);
  const places = remainingCapacity ? `${formatCount(remainingCapacity, 'place')} left` : 'Full';
  return (
    <Card>
      <Row justify="space-between">
        <Row>
          <Icon icon={Users} size="small" />
          <Text variant="small" weight="semibold">
            {formatNumber(rsvpCount)} {phase === 'ended' ? 'signed up' : 'going'}
          </Text>
        </Row>
        {phase === 'upcoming' && (
          <Text variant="small" color="textSecondary">
            {capacity === null ? "Everyone's welcome" : places}
          </Text>
        )}
      </Row>
      {capacity !== null && <ProgressBar label="Places taken" progress={rsvpCount / capacity} />}
    </Card>
  );
}
