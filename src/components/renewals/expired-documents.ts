import type { DocumentType } from '@/api/generated';

const IDENTITY_NAMES: Partial<Record<DocumentType, string>> = {
  passport: 'passport',
  visa: 'visa',
  emirates_id: 'Emirates ID',
};

/** "visa has expired" or "passport, visa and Emirates ID have expired" */
export function describeExpiredDocuments(types: DocumentType[]): string {
  const names = types.map((type) => IDENTITY_NAMES[type]);
  if (names.length === 1) return `${names[0]} has expired`;
  return `${names.slice(0, -1).join(', ')} and ${names.at(-1)} have expired`;
}
