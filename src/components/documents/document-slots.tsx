import type { DocumentType } from '@/api/generated';
import { DocumentSlot } from '@/components/documents/document-slot';
import { Banner } from '@/components/ui/banner';
import { CardList } from '@/components/ui/card';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useDocumentSlots } from '@/queries/use-documents';

interface DocumentSlotsProps {
  types: readonly DocumentType[];
  /** Limits contracts to one lease. */
  leaseId?: string;
}

/** The signed-in user's documents of `types`, as a card of rows that upload, view and replace. */
export function DocumentSlots({ types, leaseId }: DocumentSlotsProps) {
  const query = useDocumentSlots();

  if (query.data) {
    const slots = query.data.filter(
      (slot) =>
        types.includes(slot.type) && (!leaseId || !slot.leaseId || slot.leaseId === leaseId),
    );
    if (slots.length === 0) return null;
    return (
      <CardList>
        {slots.map((slot) => (
          <DocumentSlot key={slot.leaseId ?? slot.type} slot={slot} />
        ))}
      </CardList>
    );
  }
  if (query.isPaused) {
    return <Banner tone="warning" message="We'll load your documents when you're back online." />;
  }
  if (query.isError && !query.isFetching) {
    return (
      <Banner
        tone="danger"
        message="We couldn't load your documents."
        action={{ label: 'Retry', onPress: query.refetch }}
      />
    );
  }
  return <SkeletonRows count={types.length} />;
}
