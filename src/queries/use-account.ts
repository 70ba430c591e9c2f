import { useMutation, useQuery } from '@tanstack/react-query';

import { getMe, type PatchedProfileRequest, updateMe } from '@/api/generated';
import { setSessionUser } from '@/stores/session-store';

/** Keeps the session's copy of the user in step with the server. */
export function useAccountSync() {
  useQuery({
    queryKey: ['account', 'me'],
    queryFn: async () => {
      const user = await getMe();
      setSessionUser(user);
      return user;
    },
  });
}

export function useUpdateProfile() {
  return useMutation({
    mutationFn: (changes: PatchedProfileRequest) => updateMe(changes),
    onSuccess: setSessionUser,
  });
}
