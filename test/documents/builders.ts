import type { Document, DocumentSlot } from '@/api/generated';

export function buildDocument(overrides: Partial<Document> = {}): Document {
  return {
    id: 'document-1',
    type: 'visa',
    leaseId: null,
    file: { fileKey: 'file-1', name: 'Visa.pdf', mimeType: 'application/pdf', sizeBytes: 1_000 },
    status: 'accepted',
    expiryDate: '2029-03-03',
    validity: 'valid',
    note: '',
    createdAt: '2027-01-10T08:00:00Z',
    ...overrides,
  };
}

export function buildSlot(overrides: Partial<DocumentSlot> = {}): DocumentSlot {
  return {
    type: 'visa',
    leaseId: null,
    unitCode: null,
    governingDocument: null,
    rejectedDocument: null,
    ...overrides,
  };
}
