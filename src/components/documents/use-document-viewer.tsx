import { useState } from 'react';

import type { MediaFile } from '@/api/generated';
import { PhotoViewer } from '@/components/media/photo-viewer';
import { useOpenPdf } from '@/queries/use-media';
import { PDF_MIME_TYPE } from '@/utils/file-limits';

/** Opens a PDF in the phone's viewer, and a photo in `photoViewer`, which the caller renders. */
export function useDocumentViewer() {
  const pdfDownload = useOpenPdf();
  const [photoKey, setPhotoKey] = useState<string | null>(null);

  function openFile(file: MediaFile) {
    if (file.mimeType !== PDF_MIME_TYPE) setPhotoKey(file.fileKey);
    else if (!pdfDownload.isPending) pdfDownload.mutate(file);
  }

  return {
    openFile,
    isOpening: pdfDownload.isPending,
    photoViewer: photoKey !== null && (
      <PhotoViewer fileKeys={[photoKey]} onClose={() => setPhotoKey(null)} />
    ),
  };
}
