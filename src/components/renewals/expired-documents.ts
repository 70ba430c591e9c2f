import type { DocumentType } from '@/api/generated';
import { DOCUMENT_TYPES } from '@/components/documents/document';

/** "visa has expired" or "passport, visa and Emirates ID have expired" */
export function describeExpiredDocuments(types: readonly DocumentType[]): string {
  const names = types.map((type) => DOCUMENT_TYPES[type].noun);
  if (names.length === 1) return `${names[0]} has expired`;
  return `${names.slice(0, -1).join(', ')} and ${names.at(-1)} have expired`;
}
