import type { IdentityDocument } from '@/api/generated';
import {
  buildExpiryWarning,
  DOCUMENT_TYPES,
  IDENTITY_TYPES,
} from '@/components/documents/document';

interface DocumentSummary {
  state: 'open' | 'waiting' | 'done';
  title: string;
  subtitle: string;
}

/** Says whether an applicant has anything left to upload. */
export function summarizeDocuments(documents: IdentityDocument[]): DocumentSummary {
  const usableDocuments = documents.filter(
    ({ status, validity }) => status !== 'rejected' && validity !== 'expired',
  );
  const missingNouns = IDENTITY_TYPES.filter(
    (type) => !usableDocuments.some((document) => document.type === type),
  ).map((type) => DOCUMENT_TYPES[type].noun);
  if (missingNouns.length > 0) {
    return {
      state: 'open',
      title: 'Add your documents',
      subtitle: `Still to add: ${missingNouns.join(', ')}`,
    };
  }
  const subtitle = 'Passport, visa, Emirates ID';
  return usableDocuments.some(({ status }) => status === 'pending')
    ? { state: 'waiting', title: 'Documents in review', subtitle }
    : { state: 'done', title: 'Documents accepted', subtitle };
}

/** Returns the most urgent problem with a resident's documents, or null. */
export function findDocumentWarning(documents: IdentityDocument[]) {
  const rejected = documents.find(({ status }) => status === 'rejected');
  if (rejected) {
    const message = `Your ${DOCUMENT_TYPES[rejected.type].noun} wasn't accepted. Please send it again.`;
    return { tone: 'danger', message } as const;
  }
  const document =
    documents.find(({ validity }) => validity === 'expired') ??
    documents.find(({ validity }) => validity === 'expiring');
  return document ? buildExpiryWarning(document) : null;
}
