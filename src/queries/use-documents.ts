import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import type { LocalFile } from '@/adapters/file-picker';
import {
  acceptDocument,
  type Document,
  type DocumentSlot,
  getDocumentReview,
  listDocumentSlots,
  rejectDocument,
  submitDocument,
} from '@/api/generated';
import { useDetailMutation } from '@/queries/use-detail-mutation';
import { useFileUploader } from '@/queries/use-media';

const SLOTS_KEY = ['documents', 'slots'];

function buildReviewKey(id: string) {
  return ['documents', 'review', id];
}

export function useDocumentSlots() {
  return useQuery({ queryKey: SLOTS_KEY, queryFn: () => listDocumentSlots() });
}

export interface DocumentDraft {
  file: LocalFile;
  expiryDate?: string;
}

/** Uploads a draft's file and submits it to `slot`. A retry skips an upload that succeeded. */
export function useSubmitDocument({ type, leaseId }: DocumentSlot) {
  const queryClient = useQueryClient();
  const uploadFile = useFileUploader('document');
  const [progress, setProgress] = useState(0);
  const lastUpload = useRef<{ file: LocalFile; fileKey: string } | null>(null);

  async function uploadOnce(file: LocalFile): Promise<string> {
    if (lastUpload.current?.file === file) return lastUpload.current.fileKey;
    setProgress(0);
    const { fileKey } = await uploadFile(file, setProgress);
    lastUpload.current = { file, fileKey };
    return fileKey;
  }

  function fillSlot(document: Document) {
    queryClient.setQueryData<DocumentSlot[]>(SLOTS_KEY, (slots) =>
      slots?.map((slot) =>
        slot.type === type && slot.leaseId === leaseId
          ? { ...slot, governingDocument: document, rejectedDocument: null }
          : slot,
      ),
    );
  }

  const mutation = useMutation({
    mutationFn: async ({ file, expiryDate }: DocumentDraft) =>
      submitDocument({ type, leaseId, expiryDate, fileKey: await uploadOnce(file) }),
    onSuccess: fillSlot,
  });
  return { ...mutation, progress };
}

export function useDocumentReview(id: string) {
  return useQuery({ queryKey: buildReviewKey(id), queryFn: () => getDocumentReview(id) });
}

export function useAcceptDocument(id: string) {
  return useDetailMutation(buildReviewKey(id), () => acceptDocument(id));
}

export function useRejectDocument(id: string) {
  return useDetailMutation(buildReviewKey(id), (reason: string) => rejectDocument(id, { reason }));
}
