import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/api/api-error';
import { useFileUploader } from '@/queries/use-media';
import type { DraftPhoto, TicketFormValues } from '@/stores/ticket-draft-store';

/** A number is the progress, from 0 to 1, of an upload in flight. */
export type UploadState = number | 'failed' | undefined;

export type PhotoUploads = ReturnType<typeof usePhotoUploads>;

const UPLOAD_FAILED_MESSAGE = "A photo didn't upload. Tap it to retry, or remove it.";

/** Uploads the form's photos and stores each `fileKey`, so that no photo is sent twice. */
export function usePhotoUploads(form: UseFormReturn<TicketFormValues>) {
  const uploadFile = useFileUploader('ticket');
  const [states, setStates] = useState<Record<string, UploadState>>({});

  function setUploadState(photo: DraftPhoto, state: UploadState) {
    setStates((currentStates) => ({ ...currentStates, [photo.id]: state }));
  }

  function updatePhotos(update: (photo: DraftPhoto) => DraftPhoto) {
    form.setValue('photos', form.getValues('photos').map(update));
  }

  /** Never rejects: a failure shows on the photo. */
  async function uploadPhoto(photo: DraftPhoto) {
    setUploadState(photo, 0);
    try {
      const { fileKey } = await uploadFile(photo.file, (value) => setUploadState(photo, value));
      updatePhotos((other) => (other.id === photo.id ? { ...other, fileKey } : other));
      setUploadState(photo, undefined);
    } catch {
      setUploadState(photo, 'failed');
    }
  }

  function retryPhoto(photo: DraftPhoto) {
    form.clearErrors('photos');
    return uploadPhoto(photo);
  }

  /** Returns every photo's key, or rejects with an error for the `photos` field. */
  async function uploadRemainingPhotos(): Promise<string[]> {
    const remainingPhotos = form.getValues('photos').filter((photo) => !photo.fileKey);
    await Promise.all(remainingPhotos.map(uploadPhoto));
    return form.getValues('photos').map(({ fileKey }) => {
      if (fileKey) return fileKey;
      throw new ApiError('upload_failed', UPLOAD_FAILED_MESSAGE, 0, {
        photos: UPLOAD_FAILED_MESSAGE,
      });
    });
  }

  function discardFileKeys() {
    updatePhotos(({ id, file }) => ({ id, file }));
  }

  return { states, retryPhoto, uploadRemainingPhotos, discardFileKeys };
}
