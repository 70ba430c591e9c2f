import type { LocalFile } from '@/adapters/file-picker';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

export const PDF_MIME_TYPE = 'application/pdf';
export const DOCUMENT_LIMITS_LABEL = 'PDF, JPG or PNG, up to 10 MB';

/** Returns why `file` cannot be uploaded, or null. The picker has already converted photos. */
export function findFileProblem(file: LocalFile, sizeBytes: number, isPdfAllowed: boolean) {
  const isAllowedType =
    file.mimeType === 'image/jpeg' || (isPdfAllowed && file.mimeType === PDF_MIME_TYPE);
  if (!isAllowedType) {
    return isPdfAllowed ? 'Choose a PDF, JPG or PNG file.' : 'Choose a JPG or PNG photo.';
  }
  if (sizeBytes === 0) return 'This file is empty. Choose another one.';
  if (sizeBytes > MAX_FILE_BYTES) {
    const megabytes = Math.ceil((sizeBytes / 1024 / 1024) * 10) / 10;
    return `This file is ${megabytes} MB. The limit is 10 MB.`;
  }
  return null;
}
