import { randomUUID } from 'expo-crypto';
import Camera from 'lucide-react-native/icons/camera';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useController, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { LocalFile } from '@/adapters/file-picker';
import { Field } from '@/components/form/field';
import { FileSourceSheet } from '@/components/media/file-source-sheet';
import { Photo } from '@/components/media/photo';
import { PHOTO_TILE_SIZE } from '@/components/tickets/ticket';
import { MAX_PHOTO_COUNT, PHOTO_LIMIT_MESSAGE } from '@/components/tickets/ticket-form-values';
import type { PhotoUploads, UploadState } from '@/components/tickets/use-photo-uploads';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radius, sizes, spacing } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useAdapters } from '@/providers/adapters-context';
import type { DraftPhoto, TicketFormValues } from '@/stores/ticket-draft-store';

const SAVE_FAILED_MESSAGE = "We couldn't save that photo. Free some space and try again.";

interface PhotosFieldProps {
  form: UseFormReturn<TicketFormValues>;
  uploads: PhotoUploads;
  /** Set while the form submits. */
  isLocked: boolean;
}

export function PhotosField({ form, uploads, isLocked }: PhotosFieldProps) {
  const { fileStore } = useAdapters();
  const sheet = useDisclosure();
  const {
    field: { ref, value: photos },
    fieldState: { error },
  } = useController({ control: form.control, name: 'photos' });
  const remainingCount = MAX_PHOTO_COUNT - photos.length;

  function setPhotos(changedPhotos: DraftPhoto[]) {
    form.clearErrors('photos');
    form.setValue('photos', changedPhotos);
  }

  async function addPhotos(files: LocalFile[]) {
    // Some Android galleries ignore the selection limit.
    const acceptedFiles = files.slice(0, remainingCount);
    const keptFiles = await Promise.all(acceptedFiles.map((file) => fileStore.keepFile(file)));
    const newPhotos = keptFiles.map((file) => ({ id: randomUUID(), file }));
    setPhotos([...form.getValues('photos'), ...newPhotos]);
    if (files.length > remainingCount) form.setError('photos', { message: PHOTO_LIMIT_MESSAGE });
  }

  return (
    <Field errorMessage={error?.message} focusRef={ref}>
      <Row justify="space-between">
        <Text variant="small" weight="semibold">
          Photos
        </Text>
        <Text variant="caption" color="textSecondary">
          {photos.length} / {MAX_PHOTO_COUNT}
        </Text>
      </Row>
      <Row isWrapping>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            name={`photo ${index + 1}`}
            uploadState={uploads.states[photo.id]}
            isLocked={isLocked}
            onRetry={() => uploads.retryPhoto(photo)}
            onRemove={() => setPhotos(photos.filter(({ id }) => id !== photo.id))}
          />
        ))}
        {remainingCount > 0 && (
          <Touchable
            label="Add photos"
            disabled={isLocked}
            style={[styles.tile, styles.addTile]}
            onPress={sheet.open}
          >
            <Icon icon={Camera} size="large" color="textSecondary" />
          </Touchable>
        )}
      </Row>
      <FileSourceSheet
        {...sheet.sheetProps}
        title="Add photos"
        maxCount={remainingCount}
        onPick={(files) =>
          addPhotos(files).catch(() => form.setError('photos', { message: SAVE_FAILED_MESSAGE }))
        }
      />
    </Field>
  );
}

interface PhotoTileProps {
  photo: DraftPhoto;
  name: string;
  uploadState: UploadState;
  isLocked: boolean;
  onRetry: () => void;
  onRemove: () => void;
}

function PhotoTile({ photo, name, uploadState, isLocked, onRetry, onRemove }: PhotoTileProps) {
  const isUploading = typeof uploadState === 'number';
  const hasFailed = uploadState === 'failed';
  return (
    <Photo localUri={photo.file.uri} style={[styles.tile, hasFailed && styles.failedTile]}>
      {isUploading && (
        <View style={[styles.overlay, styles.progress]}>
          <ProgressBar label={`Uploading ${name}`} progress={uploadState} />
        </View>
      )}
      {hasFailed && (
        <Touchable
          label={`Retry ${name}`}
          disabled={isLocked}
          style={[styles.overlay, styles.retry]}
          onPress={onRetry}
        >
          <Icon icon={RotateCw} color="textOnDark" />
          <Text variant="caption" weight="semibold" color="textOnDark">
            Retry
          </Text>
        </Touchable>
      )}
      {!isUploading && !isLocked && (
        <Touchable label={`Remove ${name}`} style={styles.remove} onPress={onRemove}>
          <View style={styles.removeBadge}>
            <Icon icon={X} size="small" />
          </View>
        </Touchable>
      )}
    </Photo>
  );
}

const styles = StyleSheet.create({
  tile: { width: PHOTO_TILE_SIZE, height: PHOTO_TILE_SIZE, borderRadius: radius.control },
  // Wide enough for Retry and Remove to each have a full touch target.
  failedTile: { width: 2 * PHOTO_TILE_SIZE + spacing.sm },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
  },
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  progress: { justifyContent: 'center', padding: spacing.sm },
  retry: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  remove: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeBadge: { padding: 2, borderRadius: radius.pill, backgroundColor: colors.card },
});
