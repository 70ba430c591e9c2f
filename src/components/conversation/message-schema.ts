import { buildTextSchema } from '@/utils/validation';

export const MAX_MESSAGE_LENGTH = 2_000;

export function buildMessageSchema(requiredMessage: string) {
  return buildTextSchema({ max: MAX_MESSAGE_LENGTH, requiredMessage });
}
