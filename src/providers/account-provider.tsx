import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useState } from 'react';

import type { User } from '@/api/generated';
import { UserContext } from '@/providers/user-context';
import { createPersistOptions } from '@/queries/persistence';
import { createQueryClient } from '@/queries/query-client';

/** Holds one account's query cache. Give it `key={user.id}`. */
export function AccountProvider({ user, children }: { user: User; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(user.id));
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      // Hints were missed while the app was closed.
      onSuccess={() => queryClient.invalidateQueries({ refetchType: 'none' })}
    >
      <UserContext value={user}>{children}</UserContext>
    </PersistQueryClientProvider>
  );
}
