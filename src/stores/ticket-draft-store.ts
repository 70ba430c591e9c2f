import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { LocalFile } from '@/adapters/file-picker';
import type { NewTicketRequest } from '@/api/generated';
import { useSessionStore } from '@/stores/session-store';

export interface DraftPhoto {
  id: string;
  file: LocalFile;
  /** Set once the photo has uploaded. */
  fileKey?: string;
}

export type TicketFormValues = Omit<NewTicketRequest, 'photoKeys'> & { photos: DraftPhoto[] };

export interface TicketDraft {
  /** Also the `Idempotency-Key`, so that a retry after a restart still creates one ticket. */
  id: string;
  userId: string;
  values: Partial<TicketFormValues>;
}

/** `draft` is null until `restoreTicketDraft` has run for the signed-in user. */
export const useTicketDraftStore = create<{ draft: TicketDraft | null }>(() => ({ draft: null }));

// The stored copy outlives an expired session, but the next account must not see this one.
useSessionStore.subscribe(({ session }, { session: previousSession }) => {
  if (session?.user.id !== previousSession?.user.id) useTicketDraftStore.setState({ draft: null });
});

export async function restoreTicketDraft(userId: string) {
  const storedDraft = await AsyncStorage.getItem(buildStorageKey(userId)).catch(() => null);
  const isSignedIn = useSessionStore.getState().session?.user.id === userId;
  if (!isSignedIn || useTicketDraftStore.getState().draft) return;
  useTicketDraftStore.setState({
    draft: storedDraft ? JSON.parse(storedDraft) : createDraft(userId),
  });
}

/** Does nothing if the draft with `draftId` has been sent, discarded or signed out of. */
export async function saveTicketDraft(draftId: string, values: TicketDraft['values']) {
  const { draft } = useTicketDraftStore.getState();
  if (draft?.id !== draftId) return;
  const changedDraft = { ...draft, values };
  useTicketDraftStore.setState({ draft: changedDraft });
  await AsyncStorage.setItem(buildStorageKey(draft.userId), JSON.stringify(changedDraft));
}

export async function deleteTicketDraft({ id, userId }: TicketDraft) {
  if (useTicketDraftStore.getState().draft?.id === id) {
    useTicketDraftStore.setState({ draft: createDraft(userId) });
  }
  await AsyncStorage.removeItem(buildStorageKey(userId));
}

export function hasDraftContent({ description, photos }: TicketDraft['values']): boolean {
  return Boolean(description?.trim() || photos?.length);
}

function createDraft(userId: string): TicketDraft {
  return { id: randomUUID(), userId, values: {} };
}

function buildStorageKey(userId: string): string {
  return `ticket-draft:${userId}`;
}
