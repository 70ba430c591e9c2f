import { useQuery } from '@tanstack/react-query';

import { listCountries } from '@/api/generated';

export function useCountries() {
  return useQuery({ queryKey: ['countries'], queryFn: () => listCountries() });
}
