import { router } from 'expo-router';

import { Button } from '@/components/ui/button';

interface OpenTenancyButtonProps {
  leaseId: string;
  isFlexible?: boolean;
}

export function OpenTenancyButton({ leaseId, isFlexible }: OpenTenancyButtonProps) {
  return (
    <Button
      label="Open tenancy"
      variant="secondary"
      isFlexible={isFlexible}
      onPress={() => router.push(`/staff/tenancies/${leaseId}`)}
    />
  );
}
