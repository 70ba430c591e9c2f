import type { ErrorBoundaryProps } from 'expo-router';

import { ErrorState } from '@/components/ui/state-view';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <ErrorState
      title="Something went wrong"
      message="Nothing you sent has been lost."
      onRetry={retry}
    />
  );
}
