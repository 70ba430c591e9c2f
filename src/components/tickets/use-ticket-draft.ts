import { useEffect } from 'react';

import { useCurrentUser } from '@/providers/user-context';
import {
  restoreTicketDraft,
  type TicketDraft,
  useTicketDraftStore,
} from '@/stores/ticket-draft-store';

/** Returns the signed-in user's draft, or null while it loads from storage. */
export function useTicketDraft(): TicketDraft | null {
  const userId = useCurrentUser().id;
  useEffect(() => void restoreTicketDraft(userId), [userId]);
  return useTicketDraftStore((state) => state.draft);
}
