import Eye from 'lucide-react-native/icons/eye';

import type { Document, DocumentReview, MediaFile } from '@/api/generated';
import { DOCUMENT_TYPES, getDocumentPill } from '@/components/documents/document';
import { FilePreview } from '@/components/documents/file-preview';
import { useDocumentViewer } from '@/components/documents/use-document-viewer';
import { ReasonSheet } from '@/components/form/reason-sheet';
import { QueryScreen } from '@/components/layout/query-state';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { QueueItemSummary } from '@/components/queue/queue-item-summary';
import { Banner } from '@/components/ui/banner';
import { WriteButton } from '@/components/ui/button';
import { CardList } from '@/components/ui/card';
import { DecisionHistory } from '@/components/ui/decision-history';
import { DetailRow } from '@/components/ui/detail-row';
import { PersonCard } from '@/components/ui/person-card';
import { Pill } from '@/components/ui/pill';
import { SkeletonPhotoCards, SkeletonRows } from '@/components/ui/skeleton';
import { Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import { tones } from '@/constants/theme';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useRouteId } from '@/hooks/use-route-id';
import { useAcceptDocument, useDocumentReview, useRejectDocument } from '@/queries/use-documents';
import { formatDate, formatDateTime } from '@/utils/dates';
import { showError, showSuccess } from '@/utils/feedback';
import { PDF_MIME_TYPE } from '@/utils/file-limits';
import { getFirstName } from '@/utils/text';

const NOT_FOUND = {
  title: 'This document is no longer available',
  message: 'Its owner has replaced it, or no longer has a lease in your communities.',
};

export function DocumentReviewScreen() {
  const query = useDocumentReview(useRouteId());
  return (
    <QueryScreen
      title="Document"
      query={query}
      subject="this document"
      summary={<QueueItemSummary />}
      notFound={NOT_FOUND}
      skeleton={
        <>
          <SkeletonPhotoCards count={1} />
          <SkeletonRows count={3} />
        </>
      }
    >
      {(review) => <Review review={review} query={query} />}
    </QueryScreen>
  );
}

interface ReviewProps {
  review: DocumentReview;
  query: ReturnType<typeof useDocumentReview>;
}

function Review({ review: { document, owner, ownerNationality, decision }, query }: ReviewProps) {
  const { label } = DOCUMENT_TYPES[document.type];
  const isPending = document.status === 'pending';
  const rejectSheet = useDisclosure();
  const closeScreen = useCloseScreen();
  const acceptance = useAcceptDocument(document.id);
  const rejection = useRejectDocument(document.id);

  function finishReview(message: string) {
    showSuccess(message);
    closeScreen();
  }

  function acceptDocument() {
    acceptance.mutate(undefined, {
      onSuccess: () => finishReview(`${label} accepted`),
      onError: showError,
    });
  }

  async function rejectDocument(reason: string) {
    await rejection.mutateAsync(reason);
    finishReview(`${label} rejected`);
  }

  const footer = isPending && (
    <Row>
      <WriteButton
        label="Reject"
        variant="secondary"
        isFlexible
        isDisabled={acceptance.isPending}
        onPress={rejectSheet.open}
      />
      <WriteButton
        label="Accept"
        isFlexible
        isLoading={acceptance.isPending}
        onPress={acceptDocument}
      />
    </Row>
  );

  return (
    <Screen title={label} query={query} footer={footer}>
      <ScrollContent query={query}>
        <OpenableFile file={document.file} />
        <PersonCard person={owner} caption={ownerNationality} />
        <DocumentFacts document={document} />
        {isPending && document.expiryDate && (
          <Banner message="Check that the name and the expiry date match the document." />
        )}
        <DecisionHistory decisions={decision ? [decision] : []} />
      </ScrollContent>
      <ReasonSheet
        {...rejectSheet.sheetProps}
        title="Reject this document?"
        message={`${getFirstName(owner.fullName)} will read your reason and be asked to upload it again.`}
        submitLabel="Reject document"
        onSubmit={rejectDocument}
      />
    </Screen>
  );
}

function OpenableFile({ file }: { file: MediaFile }) {
  const viewer = useDocumentViewer();
  const label = file.mimeType === PDF_MIME_TYPE ? 'Open PDF' : 'View full screen';
  return (
    <>
      <Touchable label={label} aria-busy={viewer.isOpening} onPress={() => viewer.openFile(file)}>
        <FilePreview file={file}>
          <Pill label={viewer.isOpening ? 'Opening…' : label} icon={Eye} tone="plain" />
        </FilePreview>
      </Touchable>
      {viewer.photoViewer}
    </>
  );
}

function DocumentFacts({ document }: { document: Document }) {
  const { label, tone = 'neutral' } = getDocumentPill(document);
  return (
    <CardList>
      <DetailRow label="Status" value={label} valueColor={tones[tone].foreground} />
      {document.expiryDate && (
        <DetailRow label="Expiry date" value={formatDate(document.expiryDate)} />
      )}
      <DetailRow label="Sent" value={formatDateTime(document.createdAt)} />
      <DetailRow label="File" value={document.file.name} />
    </CardList>
  );
}
