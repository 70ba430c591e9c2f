import { createContext, use } from 'react';

import type { User } from '@/api/generated';

export const UserContext = createContext<User | null>(null);

export function useCurrentUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useCurrentUser is available only on signed-in routes.');
  return user;
}
