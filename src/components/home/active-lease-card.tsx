import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import type { LeaseCard } from '@/api/generated';
import { getActiveLeasePill } from '@/components/home/active-lease-pill';
import { DaysLeftRing } from '@/components/home/days-left-ring';
import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { countDaysUntil, formatDate } from '@/utils/dates';
import { formatCount } from '@/utils/numbers';

export function ActiveLeaseCard({ card }: { card: LeaseCard }) {
  const { id, unit, startDate, endDate } = card.lease;
  const isNarrow = useIsNarrow();
  const daysToEnd = countDaysUntil(endDate);
  const daysLeft = Math.max(daysToEnd, 0);
  const title = `Unit ${unit.code}`;
  const subtitle = `Lease ${daysToEnd < 0 ? 'ended' : 'ends'} ${formatDate(endDate)}`;
  const pill = getActiveLeasePill(card);
  const label = [title, subtitle, `${formatCount(daysLeft, 'day')} left`, pill?.label];

  return (
    <PressableCard
      label={label.filter(Boolean).join(', ')}
      onPress={() => router.push(`/leases/${id}`)}
    >
      <Row gap="md">
        <DaysLeftRing daysLeft={daysLeft} termDayCount={daysToEnd - countDaysUntil(startDate)} />
        <Column isFlexible gap="xs" align="flex-start">
          <Column>
            <Text weight="semibold">{title}</Text>
            <Text variant="small" color="textSecondary">
              {subtitle}
            </Text>
          </Column>
          {pill && <Pill {...pill} />}
        </Column>
        {!isNarrow && <Icon icon={ChevronRight} color="textSecondary" />}
      </Row>
    </PressableCard>
  );
}
