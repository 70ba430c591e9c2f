import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import type { LocalFile } from '@/adapters/file-picker';
import { toApiError } from '@/api/api-error';
import { FileSourceSheet } from '@/components/media/file-source-sheet';
import { Photo } from '@/components/media/photo';
import { Banner } from '@/components/ui/banner';
import { Pill } from '@/components/ui/pill';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Column } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import { radius, spacing } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import type { useUpload } from '@/queries/use-media';

interface CoverInputProps {
  /** What the photo is called: "cover" or "photo". */
  noun: string;
  value: string | null;
  onChange: (fileKey: string | null) => void;
  /** The form owns the upload, so that it can disable its submit button meanwhile. */
  upload: ReturnType<typeof useUpload>;
}

/** One wide photo, which uploads as soon as it is chosen. */
export function CoverInput({ noun, value, onChange, upload }: CoverInputProps) {
  const sheet = useDisclosure();
  const label = `${value ? 'Change' : 'Add'} ${noun}`;

  function uploadPhoto(file: LocalFile | undefined) {
    if (file) upload.mutate(file, { onSuccess: ({ fileKey }) => onChange(fileKey) });
  }

  return (
    <Column gap="sm">
      <Touchable label={label} disabled={upload.isPending} onPress={sheet.open}>
        <Photo
          fileKey={value}
          localUri={upload.isPending ? upload.variables.uri : undefined}
          fallbackIcon={ImagePlus}
          style={styles.photo}
        >
          <Pill label={upload.isPending ? 'Uploading…' : label} icon={Camera} tone="plain" />
        </Photo>
      </Touchable>
      {upload.isPending && <ProgressBar label="Uploading" progress={upload.progress} />}
      {upload.isError && (
        <Banner
          tone="danger"
          message={toApiError(upload.error).message}
          action={{ label: 'Retry', onPress: () => uploadPhoto(upload.variables) }}
        />
      )}
      <FileSourceSheet
        {...sheet.sheetProps}
        title={label}
        onPick={([file]) => uploadPhoto(file)}
        extraActions={
          value
            ? [
                {
                  title: `Remove ${noun}`,
                  icon: Trash,
                  tone: 'danger',
                  onPress: () => onChange(null),
                },
              ]
            : []
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: {
    height: 130,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.md,
    borderRadius: radius.card,
  },
});
