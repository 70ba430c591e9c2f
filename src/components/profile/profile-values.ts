import { type InferType, object, string } from 'yup';

import type { User } from '@/api/generated';
import { formatMobile } from '@/utils/mobile';
import { buildMobileSchema, buildTextSchema, fullNameSchema } from '@/utils/validation';

export const profileSchema = object({
  fullName: fullNameSchema,
  mobile: buildMobileSchema(),
  nationality: string().defined(),
  emergencyContactName: buildTextSchema({ max: 100 }).test(
    'paired',
    "Add your contact's name.",
    (name, { parent }) => name !== '' || parent.emergencyContactMobile === '',
  ),
  emergencyContactMobile: buildMobileSchema({ isOptional: true }).test(
    'paired',
    "Add your contact's mobile number.",
    (mobile, { parent }) => mobile !== '' || parent.emergencyContactName === '',
  ),
});

export type ProfileValues = InferType<typeof profileSchema>;

export function toProfileValues(user: User): ProfileValues {
  return {
    fullName: user.fullName,
    mobile: formatMobile(user.mobile),
    nationality: user.nationality,
    emergencyContactName: user.emergencyContactName,
    emergencyContactMobile: formatMobile(user.emergencyContactMobile),
  };
}
