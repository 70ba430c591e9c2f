import type { Settlement } from '@/api/generated';
import { InlineQueryState } from '@/components/layout/inline-query-state';
import type { ScreenQuery } from '@/components/layout/screen-query';
import { SettlementStatement } from '@/components/move-out/settlement-statement';
import { Section } from '@/components/ui/section';
import { SkeletonRows } from '@/components/ui/skeleton';

interface SettlementPreviewProps {
  title: string;
  query: ScreenQuery<Settlement>;
}

export function SettlementPreview({ title, query }: SettlementPreviewProps) {
  return (
    <Section title={title}>
      <InlineQueryState
        query={query}
        subject="the settlement"
        skeleton={<SkeletonRows count={3} />}
      >
        {(settlement) => <SettlementStatement settlement={settlement} />}
      </InlineQueryState>
    </Section>
  );
}
