import { router } from 'expo-router';

import type { Document, DocumentType } from '@/api/generated';
import {
  describeDocument,
  DOCUMENT_TYPES,
  getDocumentPill,
  IDENTITY_TYPES,
} from '@/components/documents/document';
import { CardList } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';

interface DocumentListProps {
  documents: readonly Document[];
  /** These come first, and show as missing when there is no document. */
  requiredTypes?: readonly DocumentType[];
}

/** A customer's governing documents, for staff. A row opens its review. */
export function DocumentList({ documents, requiredTypes = IDENTITY_TYPES }: DocumentListProps) {
  const types = new Set([...requiredTypes, ...documents.map((document) => document.type)]);
  return (
    <CardList>
      {[...types].flatMap((type) => {
        const matches = documents.filter((document) => document.type === type);
        if (matches.length === 0) return <MissingRow key={type} type={type} />;
        return matches.map((document) => <DocumentRow key={document.id} document={document} />);
      })}
    </CardList>
  );
}

function DocumentRow({ document }: { document: Document }) {
  const { label, icon } = DOCUMENT_TYPES[document.type];
  const pill = getDocumentPill(document);
  return (
    <ListRow
      title={label}
      subtitle={describeDocument(document)}
      icon={icon}
      tone={pill.tone}
      trailing={<Pill {...pill} />}
      trailingLabel={pill.label}
      hasChevron={false}
      onPress={() => router.push(`/staff/documents/${document.id}`)}
    />
  );
}

function MissingRow({ type }: { type: DocumentType }) {
  const { label, icon } = DOCUMENT_TYPES[type];
  return (
    <ListRow
      title={label}
      subtitle="Not provided"
      icon={icon}
      tone="neutral"
      trailing={<Pill label="Missing" tone="warning" />}
    />
  );
}
