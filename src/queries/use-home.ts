import { useQuery } from '@tanstack/react-query';

import { getHome } from '@/api/generated';

export const HOME_KEY = ['dashboard', 'home'];

export function useHome() {
  return useQuery({ queryKey: HOME_KEY, queryFn: () => getHome() });
}
