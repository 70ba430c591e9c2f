import { useQuery } from '@tanstack/react-query';

import { getHome } from '@/api/generated';

export function useHome() {
  return useQuery({ queryKey: ['dashboard', 'home'], queryFn: () => getHome() });
}
