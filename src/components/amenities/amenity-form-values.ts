import { type InferType, number, object, string } from 'yup';

import type { Amenity, AmenityDetailsRequest, Community } from '@/api/generated';
import { parseInteger } from '@/utils/numbers';
import { buildTextSchema } from '@/utils/validation';

const MAX_CAPACITY = 500;

export const amenitySchema = object({
  photoKey: string().nullable().defined(),
  communityId: string().required('Choose a community.'),
  name: buildTextSchema({ max: 60, requiredMessage: 'Give the amenity a name.' }),
  openTime: string().required(),
  closeTime: string().required(),
  slotMinutes: number().required(),
  gapMinutes: number().required(),
  capacity: string()
    .defined()
    .test('capacity', `Enter 1 to ${MAX_CAPACITY}.`, (text) => {
      const capacity = parseInteger(text) ?? 0;
      return capacity >= 1 && capacity <= MAX_CAPACITY;
    }),
});

export type AmenityFormValues = InferType<typeof amenitySchema>;

export function buildNewAmenityValues(communities: Community[]): AmenityFormValues {
  const onlyCommunity = communities.length === 1 ? communities[0] : undefined;
  return {
    photoKey: null,
    communityId: onlyCommunity?.id ?? '',
    name: '',
    openTime: '08:00',
    closeTime: '22:00',
    slotMinutes: 60,
    gapMinutes: 60,
    capacity: '1',
  };
}

export function buildAmenityValues(amenity: Amenity): AmenityFormValues {
  const { photoKey, communityId, name, slotMinutes, gapMinutes } = amenity;
  return {
    photoKey,
    communityId,
    name,
    openTime: dropSeconds(amenity.openTime),
    closeTime: dropSeconds(amenity.closeTime),
    slotMinutes,
    gapMinutes,
    capacity: String(amenity.capacity),
  };
}

export function buildAmenityDetails(values: AmenityFormValues): AmenityDetailsRequest {
  const { photoKey, name, openTime, closeTime, slotMinutes, gapMinutes } = values;
  const capacity = parseInteger(values.capacity) ?? 0;
  return { photoKey, name, openTime, closeTime, slotMinutes, gapMinutes, capacity };
}

function dropSeconds(time: string): string {
  return time.slice(0, 'HH:mm'.length);
}
