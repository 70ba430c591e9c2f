import type { DocumentSlot as Slot, DocumentType } from '@/api/generated';
import { DocumentSlot } from '@/components/documents/document-slot';
import { InlineQueryState } from '@/components/layout/inline-query-state';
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

  function isShown(slot: Slot) {
    const isOtherLease = leaseId && slot.leaseId && slot.leaseId !== leaseId;
    return types.includes(slot.type) && !isOtherLease;
  }

  return (
    <InlineQueryState
      query={query}
      subject="your documents"
      skeleton={<SkeletonRows count={types.length} />}
    >
      {(slots) =>
        slots.some(isShown) && (
          <CardList>
            {slots.filter(isShown).map((slot) => (
              <DocumentSlot key={slot.leaseId ?? slot.type} slot={slot} />
            ))}
          </CardList>
        )
      }
    </InlineQueryState>
  );
}
