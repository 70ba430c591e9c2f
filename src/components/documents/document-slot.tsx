import { useState } from 'react';

import type { LocalFile } from '@/adapters/file-picker';
import { toApiError } from '@/api/api-error';
import type { DocumentSlot as Slot } from '@/api/generated';
import { DOCUMENT_TYPES, IDENTITY_TYPES } from '@/components/documents/document';
import { ExpirySheet } from '@/components/documents/expiry-sheet';
import { SlotActionsSheet } from '@/components/documents/slot-actions-sheet';
import {
  SlotStatusRow,
  UploadFailureRow,
  UploadProgressRow,
} from '@/components/documents/slot-rows';
import { useDocumentViewer } from '@/components/documents/use-document-viewer';
import { FileSourceSheet } from '@/components/media/file-source-sheet';
import { useIsOnline } from '@/hooks/use-device-status';
import { useDisclosure } from '@/hooks/use-disclosure';
import { type DocumentDraft, useSubmitDocument } from '@/queries/use-documents';
import { showRefusal, showSuccess } from '@/utils/feedback';

/** One row of a `CardList`, with the sheets that upload, view and replace its document. */
export function DocumentSlot({ slot }: { slot: Slot }) {
  const { label, noun } = DOCUMENT_TYPES[slot.type];
  const isOnline = useIsOnline();
  const actionsSheet = useDisclosure();
  const sourceSheet = useDisclosure();
  const viewer = useDocumentViewer();
  const submission = useSubmitDocument(slot);
  const [undatedFile, setUndatedFile] = useState<LocalFile | null>(null);
  const uploadError = submission.error && toApiError(submission.error);
  const isEmpty = !slot.governingDocument && !slot.rejectedDocument;

  function openSourceSheet() {
    if (isOnline) sourceSheet.open();
    else showRefusal("You're offline. Connect to upload a document.");
  }

  function acceptFile([file]: LocalFile[]) {
    if (!file) return;
    if (IDENTITY_TYPES.includes(slot.type)) setUndatedFile(file);
    else submitDraft({ file });
  }

  // The promise reports the result even when the user has left the screen during the upload.
  function submitDraft(draft: DocumentDraft) {
    submission.mutateAsync(draft).then(
      () => showSuccess(`Your ${noun} was sent for review`),
      () => showRefusal(`Your ${noun} wasn't sent.`),
    );
  }

  function retrySubmission() {
    if (submission.variables) submitDraft(submission.variables);
  }

  function renderRow() {
    if (submission.isPending) {
      return <UploadProgressRow label={label} progress={submission.progress} />;
    }
    if (uploadError) {
      return (
        <UploadFailureRow
          label={label}
          message={uploadError.message}
          onPress={actionsSheet.open}
          onRetry={uploadError.isRetryable ? retrySubmission : undefined}
        />
      );
    }
    return (
      <SlotStatusRow
        slot={slot}
        isOpening={viewer.isOpening}
        onPress={isEmpty ? openSourceSheet : actionsSheet.open}
      />
    );
  }

  return (
    <>
      {renderRow()}
      <SlotActionsSheet
        {...actionsSheet.sheetProps}
        slot={slot}
        uploadError={uploadError}
        onRetry={retrySubmission}
        onView={viewer.openFile}
        onUpload={openSourceSheet}
      />
      <FileSourceSheet
        {...sourceSheet.sheetProps}
        title={`Upload your ${noun}`}
        isPdfAllowed
        onPick={acceptFile}
      />
      {undatedFile && (
        <ExpirySheet
          noun={noun}
          file={undatedFile}
          onSubmit={(expiryDate) => submitDraft({ file: undatedFile, expiryDate })}
          onClose={() => setUndatedFile(null)}
        />
      )}
      {viewer.photoViewer}
    </>
  );
}
