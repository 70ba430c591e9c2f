import type { Settlement } from '@/api/generated';
import type { ScreenQuery } from '@/components/layout/screen-query';
import { SettlementStatement } from '@/components/move-out/settlement-statement';
import { Banner } from '@/components/ui/banner';
import { Section } from '@/components/ui/section';
import { SkeletonRows } from '@/components/ui/skeleton';

export function SettlementPreview({
  title,
  query,
}: {
  title: string;
  query: ScreenQuery<Settlement>;
}) {
  return (
    <Section title={title}>
      <PreviewContent query={query} />
    </Section>
  );
}

function PreviewContent({ query }: { query: ScreenQuery<Settlement> }) {
  if (query.error) {
    return (
      <Banner
        tone="danger"
        message="We couldn't work out the settlement."
        action={{ label: 'Retry', onPress: query.refetch }}
      />
    );
  }
  if (query.data) return <SettlementStatement settlement={query.data} />;
  if (query.isPaused) return <Banner message="We'll work this out when you're back online." />;
  return <SkeletonRows count={3} />;
}
