import type { LucideIcon } from 'lucide-react-native';
import BookUser from 'lucide-react-native/icons/book-user';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import IdCard from 'lucide-react-native/icons/id-card';
import Stamp from 'lucide-react-native/icons/stamp';

import type { Document, DocumentStatus, DocumentType } from '@/api/generated';
import type { PillContent } from '@/components/ui/pill';
import { countDaysUntil, formatDate, formatRelativeDay } from '@/utils/dates';

interface DocumentTypeContent {
  label: string;
  /** The type as it reads in the middle of a sentence. */
  noun: string;
  icon: LucideIcon;
}

export const DOCUMENT_TYPES: Record<DocumentType, DocumentTypeContent> = {
  passport: { label: 'Passport', noun: 'passport', icon: BookUser },
  visa: { label: 'Visa', noun: 'visa', icon: Stamp },
  emirates_id: { label: 'Emirates ID', noun: 'Emirates ID', icon: IdCard },
  contract: { label: 'Tenancy contract', noun: 'signed contract', icon: FilePenLine },
  other: { label: 'Other document', noun: 'document', icon: FileText },
};

export const IDENTITY_TYPES: readonly DocumentType[] = ['passport', 'visa', 'emirates_id'];

const DOCUMENT_STATUS_PILLS: Record<DocumentStatus, PillContent> = {
  pending: { label: 'In review', tone: 'info' },
  accepted: { label: 'Accepted', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
};

/** A rejection outranks expiry, and a review outranks an expiry that is still to come. */
export function getDocumentPill({
  status,
  validity,
}: Pick<Document, 'status' | 'validity'>): PillContent {
  if (status !== 'rejected' && validity === 'expired') return { label: 'Expired', tone: 'danger' };
  if (status === 'accepted' && validity === 'expiring') {
    return { label: 'Expiring', tone: 'warning' };
  }
  return DOCUMENT_STATUS_PILLS[status];
}

/** "Expires 3 Mar 2031", or "Sent 2 Apr 2026" for a document with no expiry date. */
export function describeDocument({ expiryDate, validity, createdAt }: Document): string {
  if (!expiryDate) return `Sent ${formatDate(createdAt)}`;
  return `${validity === 'expired' ? 'Expired' : 'Expires'} ${formatDate(expiryDate)}`;
}

/** Returns the owner's warning for an expired or expiring document, or null. */
export function buildExpiryWarning({
  type,
  validity,
  expiryDate,
}: Pick<Document, 'type' | 'validity' | 'expiryDate'>) {
  if (validity === 'valid' || !expiryDate) return null;
  // A cached `validity` can be older than today.
  const isExpired = validity === 'expired' || countDaysUntil(expiryDate) < 0;
  const expiry = isExpired
    ? `expired on ${formatDate(expiryDate)}`
    : `expires ${formatRelativeDay(expiryDate).toLowerCase()}`;
  return {
    tone: isExpired ? 'danger' : 'warning',
    message: `Your ${DOCUMENT_TYPES[type].noun} ${expiry}. Upload the new one so that you can renew.`,
  } as const;
}
