import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Photo } from '@/components/media/photo';
import { radius, spacing } from '@/constants/theme';
import { PDF_MIME_TYPE } from '@/utils/file-limits';

interface FilePreviewProps {
  /** A stored file has a `fileKey`, and a file on the phone a `uri`. */
  file: { mimeType: string; fileKey?: string; uri?: string };
  /** Drawn over the preview's bottom corner. */
  children?: ReactNode;
}

/** A photo in the shape of an identity card, or an icon for a PDF. */
export function FilePreview({ file, children }: FilePreviewProps) {
  const photo = file.mimeType === PDF_MIME_TYPE ? undefined : file;
  return (
    <Photo
      fileKey={photo?.fileKey}
      localUri={photo?.uri}
      isFullSize
      fallbackIcon={FileText}
      style={[styles.preview, !photo && styles.pdfPreview]}
    >
      {children}
    </Photo>
  );
}

const styles = StyleSheet.create({
  preview: {
    aspectRatio: 1.58,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.md,
    borderRadius: radius.card,
  },
  pdfPreview: { aspectRatio: 2.6 },
});
