import type { Document, DocumentType } from '@/api/generated';
import { describeMissingDocuments } from '@/components/applications/missing-documents';
import { IDENTITY_TYPES } from '@/components/documents/document';
import { DocumentList } from '@/components/documents/document-list';
import { Banner } from '@/components/ui/banner';
import { Section } from '@/components/ui/section';

interface ReviewDocumentsProps {
  documents: Document[];
  isContractExpected?: boolean;
}

export function ReviewDocuments({ documents, isContractExpected }: ReviewDocumentsProps) {
  const requiredTypes: readonly DocumentType[] = isContractExpected
    ? ['contract', ...IDENTITY_TYPES]
    : IDENTITY_TYPES;
  const warning = describeMissingDocuments(documents, requiredTypes);
  return (
    <Section title="Documents">
      {warning && <Banner tone="warning" title={warning} message="You can still go ahead." />}
      <DocumentList documents={documents} requiredTypes={requiredTypes} />
    </Section>
  );
}
