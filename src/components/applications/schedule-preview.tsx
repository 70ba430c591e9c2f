import { StyleSheet } from 'react-native';

import { toApiError } from '@/api/api-error';
import type { PreviewScheduleParams } from '@/api/generated';
import { ScheduleRows } from '@/components/applications/schedule-rows';
import { Banner } from '@/components/ui/banner';
import { Card, Divider } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { SkeletonLines } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import { useSchedulePreview } from '@/queries/use-units';
import { formatDate } from '@/utils/dates';
import { formatAmount } from '@/utils/numbers';

interface SchedulePreviewProps {
  unitId: string;
  terms: PreviewScheduleParams;
}

/** What the applicant would pay and when, as the server calculates it. */
export function SchedulePreview({ unitId, terms }: SchedulePreviewProps) {
  const { data, error, isPaused, isPlaceholderData, refetch } = useSchedulePreview(unitId, terms);

  if (isPaused && (!data || isPlaceholderData)) {
    return <Banner message="We'll work out your payments when you're back online." />;
  }
  if (error && !data) {
    return (
      <Banner
        tone="warning"
        title="We couldn't work out your payments."
        message={toApiError(error).message}
        action={{ label: 'Retry', onPress: refetch }}
      />
    );
  }
  if (!data) {
    return (
      <Card>
        <SkeletonLines />
        <SkeletonLines />
      </Card>
    );
  }
  return (
    <Card style={[styles.card, isPlaceholderData && styles.outdated]}>
      <DetailRow label="Deposit, on approval" value={formatAmount(data.depositAmount)} isCompact />
      <ScheduleRows instalments={data.instalments} />
      <Divider />
      <DetailRow label="Lease ends" value={formatDate(data.endDate)} isCompact />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm }, outdated: { opacity: 0.5 } });
