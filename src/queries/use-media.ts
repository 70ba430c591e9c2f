import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { LocalFile } from '@/adapters/file-picker';
import { downloadMedia, type MediaContext, type MediaFile, uploadMedia } from '@/api/generated';
import { useAdapters } from '@/providers/adapters-context';
import { showError } from '@/utils/feedback';

const TRANSFER_TIMEOUT_MS = 120_000;

/** Uploads one file at a time. `progress` runs from 0 to 1. */
export function useUpload(context: MediaContext) {
  const uploadFile = useFileUploader(context);
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    mutationFn: (file: LocalFile) => uploadFile(file, setProgress),
    onMutate: () => setProgress(0),
    meta: { skipsRefetch: true },
  });
  return { ...mutation, progress };
}

/** Returns a function for callers that track several uploads themselves. */
export function useFileUploader(context: MediaContext) {
  const { fileStore } = useAdapters();
  return async (file: LocalFile, onProgress?: (progress: number) => void): Promise<MediaFile> =>
    uploadMedia(
      { context, name: file.name, file: await fileStore.toFormPart(file) },
      {
        timeout: TRANSFER_TIMEOUT_MS,
        onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
      },
    );
}

export function useOpenPdf() {
  const { fileSharing } = useAdapters();
  return useMutation({
    mutationFn: async ({ fileKey, name }: Pick<MediaFile, 'fileKey' | 'name'>) => {
      const content: unknown = await downloadMedia(fileKey, undefined, {
        responseType: 'arraybuffer',
        timeout: TRANSFER_TIMEOUT_MS,
      });
      await fileSharing.openPdf({
        name: name.replace(/\.pdf$/i, ''),
        content: content as ArrayBuffer,
      });
    },
    onError: showError,
    meta: { skipsRefetch: true },
  });
}
