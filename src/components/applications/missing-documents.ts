import type { Document, DocumentType } from '@/api/generated';
import { DOCUMENT_TYPES } from '@/components/documents/document';

/** "No visa or Emirates ID yet." Null when `documents` covers every required type. */
export function describeMissingDocuments(
  documents: readonly Pick<Document, 'type'>[],
  requiredTypes: readonly DocumentType[],
): string | null {
  const nouns = requiredTypes
    .filter((type) => !documents.some((document) => document.type === type))
    .map((type) => DOCUMENT_TYPES[type].noun);
  const lastNoun = nouns.pop();
  if (!lastNoun) return null;
  return nouns.length > 0 ? `No ${nouns.join(', ')} or ${lastNoun} yet.` : `No ${lastNoun} yet.`;
}
