import Eye from 'lucide-react-native/icons/eye';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Upload from 'lucide-react-native/icons/upload';

import type { ApiError } from '@/api/api-error';
import type { DocumentSlot, MediaFile } from '@/api/generated';
import { describeDocument, DOCUMENT_TYPES } from '@/components/documents/document';
import { ActionSheet } from '@/components/ui/action-sheet';
import { Banner } from '@/components/ui/banner';
import type { SheetControls } from '@/components/ui/sheet';

interface SlotActionsSheetProps extends SheetControls {
  slot: DocumentSlot;
  /** Why the last upload failed, if it did. */
  uploadError: ApiError | null;
  onRetry: () => void;
  onView: (file: MediaFile) => void;
  onUpload: () => void;
}

export function SlotActionsSheet({
  slot: { type, governingDocument, rejectedDocument },
  uploadError,
  onRetry,
  onView,
  onUpload,
  ...sheetProps
}: SlotActionsSheetProps) {
  return (
    <ActionSheet
      {...sheetProps}
      title={DOCUMENT_TYPES[type].label}
      subtitle={governingDocument ? describeDocument(governingDocument) : undefined}
      actions={[
        uploadError?.isRetryable === true && {
          title: 'Try again',
          icon: RotateCw,
          tone: 'success',
          onPress: onRetry,
        },
        governingDocument !== null && {
          title: 'View',
          subtitle: governingDocument.file.name,
          icon: Eye,
          onPress: () => onView(governingDocument.file),
        },
        rejectedDocument !== null && {
          title: 'View the rejected file',
          subtitle: rejectedDocument.file.name,
          icon: Eye,
          tone: 'danger',
          onPress: () => onView(rejectedDocument.file),
        },
        {
          title: governingDocument ? 'Replace' : 'Upload another',
          icon: Upload,
          onPress: onUpload,
        },
      ]}
    >
      {uploadError && <Banner tone="danger" title="Not sent." message={uploadError.message} />}
      {rejectedDocument && !uploadError && (
        <Banner tone="danger" title="Rejected." message={rejectedDocument.note} />
      )}
    </ActionSheet>
  );
}
