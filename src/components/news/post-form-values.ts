import { boolean, type InferType, object, string } from 'yup';

import { type AnnouncementContentRequest, AnnouncementKind, type Community } from '@/api/generated';
import type { Post } from '@/components/news/post';
import { getNow, toDubaiTime } from '@/utils/dates';
import { parseInteger } from '@/utils/numbers';
import { buildTextSchema } from '@/utils/validation';

const MAX_CAPACITY = 100_000;

export const postSchema = object({
  communityId: string().required('Choose a community.'),
  kind: string().oneOf(Object.values(AnnouncementKind)).required(),
  coverKey: string().nullable().defined(),
  title: buildTextSchema({ max: 120, requiredMessage: 'Give the post a title.' }),
  eventStart: string()
    .defined()
    .when('kind', {
      is: 'event',
      then: (schema) => schema.required('Choose when the event starts.'),
    }),
  eventEnd: string().defined(),
  venue: string()
    .defined()
    .when('kind', {
      is: 'event',
      then: () => buildTextSchema({ max: 100, requiredMessage: 'Say where the event is.' }),
    }),
  capacity: string()
    .defined()
    .when('kind', {
      is: 'event',
      then: (schema) => schema.test('capacity', 'Enter 1 to 100,000.', isValidCapacity),
    }),
  body: buildTextSchema({ max: 5000, requiredMessage: 'Add the details.' }),
  isPinned: boolean().defined(),
});

export type PostFormValues = InferType<typeof postSchema>;

export function buildFormValues(communities: Community[], post?: Post): PostFormValues {
  const onlyCommunity = communities.length === 1 ? communities[0] : undefined;
  return {
    communityId: (post?.community ?? onlyCommunity)?.id ?? '',
    kind: post?.kind ?? 'notice',
    coverKey: post?.coverKey ?? null,
    title: post?.title ?? '',
    eventStart: post?.eventStart ?? '',
    eventEnd: post?.eventEnd ?? '',
    venue: post?.venue ?? '',
    capacity: post?.capacity?.toString() ?? '',
    body: post?.body ?? '',
    isPinned: post?.isPinned ?? false,
  };
}

export function buildContent(values: PostFormValues): Required<AnnouncementContentRequest> {
  const { title, body, coverKey, isPinned } = values;
  const isEvent = values.kind === 'event';
  return {
    title,
    body,
    coverKey,
    isPinned,
    eventStart: (isEvent && values.eventStart) || null,
    eventEnd: (isEvent && values.eventEnd) || null,
    venue: isEvent ? values.venue : '',
    capacity: isEvent ? parseInteger(values.capacity) : null,
  };
}

export function buildPreview(values: PostFormValues, community: Community): Post {
  const content = buildContent(values);
  return {
    ...content,
    id: 'preview',
    community,
    kind: values.kind,
    eventEnd: content.eventEnd ?? (content.eventStart && getDefaultEnd(content.eventStart)),
    publishedAt: getNow().format(),
    rsvpCount: 0,
    remainingCapacity: content.capacity,
    isCancelled: false,
  };
}

export function getDefaultEnd(eventStart: string): string {
  return toDubaiTime(eventStart).add(1, 'hour').format();
}

function isValidCapacity(text: string): boolean {
  const capacity = parseInteger(text) ?? 0;
  return text.trim() === '' || (capacity >= 1 && capacity <= MAX_CAPACITY);
}
