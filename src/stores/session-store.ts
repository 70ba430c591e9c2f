import { create } from 'zustand';

import type { SecureStorage } from '@/adapters/secure-storage';
import type { Session, User } from '@/api/generated';

export const SESSION_STORAGE_KEY = 'session';

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

export function startSession(session: Session) {
  useSessionStore.setState({ session });
}

export function clearSession() {
  useSessionStore.setState({ session: null });
}

export function setAccessToken(access: string) {
  useSessionStore.setState(({ session }) => ({ session: session && { ...session, access } }));
}

export function setSessionUser(user: User) {
  useSessionStore.setState(({ session }) => ({
    session: session?.user.id === user.id ? { ...session, user } : session,
  }));
}

export async function restoreSession(storage: SecureStorage) {
  // An unreadable keychain entry means that the user signs in again.
  const storedSession = await storage.getItem(SESSION_STORAGE_KEY).catch(() => null);
  useSessionStore.setState({ session: storedSession ? JSON.parse(storedSession) : null });
}

/** Writes each change of session to `storage` until the returned function is called. */
export function persistSession(storage: SecureStorage): () => void {
  return useSessionStore.subscribe(({ session }) => {
    if (session) void storage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
    else void storage.removeItem(SESSION_STORAGE_KEY);
  });
}
