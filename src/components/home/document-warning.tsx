import { router } from 'expo-router';

import type { IdentityDocument } from '@/api/generated';
import { findDocumentWarning } from '@/components/home/identity-documents';
import { Banner } from '@/components/ui/banner';

export function DocumentWarning({ documents }: { documents: IdentityDocument[] }) {
  const warning = findDocumentWarning(documents);
  if (!warning) return null;
  return (
    <Banner {...warning} action={{ label: 'Update', onPress: () => router.push('/documents') }} />
  );
}
