import { array, mixed, object, type ObjectSchema, string } from 'yup';

import type { FileStore } from '@/adapters/file-store';
import { type Lease, TicketCategory, TicketScope, VisitWindow } from '@/api/generated';
import type { DraftPhoto, TicketDraft, TicketFormValues } from '@/stores/ticket-draft-store';
import { buildTextSchema } from '@/utils/validation';

export const MAX_DESCRIPTION_LENGTH = 1_000;
export const MAX_PHOTO_COUNT = 5;
export const PHOTO_LIMIT_MESSAGE = `You can add up to ${MAX_PHOTO_COUNT} photos.`;

export const ticketSchema: ObjectSchema<TicketFormValues> = object({
  scope: string().oneOf(Object.values(TicketScope)).required(),
  leaseId: string().required('Choose which home this is about.'),
  category: string().oneOf(Object.values(TicketCategory)).required('Choose the closest match.'),
  description: buildTextSchema({
    min: 10,
    max: MAX_DESCRIPTION_LENGTH,
    requiredMessage: "Tell us what's wrong.",
  }),
  photos: array(mixed<DraftPhoto>().required()).max(MAX_PHOTO_COUNT, PHOTO_LIMIT_MESSAGE).defined(),
  visitWindow: string().oneOf(Object.values(VisitWindow)).required(),
});

/** A sole lease is chosen for the user. A drafted lease that has since ended is dropped. */
export function buildFormValues(
  draft: TicketDraft,
  leases: Lease[],
  fileStore: FileStore,
): Partial<TicketFormValues> {
  const lease =
    leases.length === 1 ? leases[0] : leases.find(({ id }) => id === draft.values.leaseId);
  const photos = draft.values.photos ?? [];
  return {
    scope: 'unit',
    description: '',
    visitWindow: 'any',
    ...draft.values,
    leaseId: lease?.id ?? '',
    photos: photos.map((photo) => ({ ...photo, file: fileStore.locateKeptFile(photo.file) })),
  };
}
