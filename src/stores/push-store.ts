import { create } from 'zustand';

interface PushState {
  token: string | null;
  /** The route of a tapped notification, until a signed-in screen opens it. */
  pendingRoute: string | null;
}

export const usePushStore = create<PushState>(() => ({ token: null, pendingRoute: null }));
