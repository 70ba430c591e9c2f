import { describeMissingDocuments } from '@/components/applications/missing-documents';
import { IDENTITY_TYPES } from '@/components/documents/document';
import { DocumentSlots } from '@/components/documents/document-slots';
import { Field } from '@/components/form/field';
import { Banner } from '@/components/ui/banner';
import { useDocumentSlots } from '@/queries/use-documents';

export function ApplicantDocuments() {
  const documents = useDocumentSlots().data?.flatMap((slot) => slot.governingDocument ?? []);
  const warning = documents && describeMissingDocuments(documents, IDENTITY_TYPES);
  return (
    <Field label="Documents">
      <DocumentSlots types={IDENTITY_TYPES} />
      {warning && (
        <Banner tone="warning" title={warning} message="You can apply now and upload later." />
      )}
    </Field>
  );
}
