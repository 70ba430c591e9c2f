import { useQuery } from '@tanstack/react-query';

import { listCommunities, listStaffCommunities } from '@/api/generated';

export function useCommunities() {
  return useQuery({ queryKey: ['communities'], queryFn: () => listCommunities() });
}

export function useStaffCommunities() {
  return useQuery({ queryKey: ['account', 'communities'], queryFn: () => listStaffCommunities() });
}
