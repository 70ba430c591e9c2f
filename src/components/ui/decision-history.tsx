import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';

import type { Decision, DecisionAction } from '@/api/generated';
import { CardList } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import type { Tone } from '@/constants/theme';
import { formatDateTime } from '@/utils/dates';
import { joinParts } from '@/utils/text';

const ACTIONS: Record<DecisionAction, { label: string; icon: LucideIcon; tone: Tone }> = {
  approved: { label: 'Approved', icon: Check, tone: 'success' },
  rejected: { label: 'Rejected', icon: X, tone: 'danger' },
  scheduled: { label: 'Scheduled', icon: CalendarCheck, tone: 'info' },
  completed: { label: 'Completed', icon: CheckCheck, tone: 'success' },
  cancelled: { label: 'Cancelled', icon: Ban, tone: 'danger' },
  created: { label: 'Issued', icon: Plus, tone: 'accent' },
  voided: { label: 'Voided', icon: Ban, tone: 'neutral' },
};

interface DecisionHistoryProps {
  /** `subjectTitle` names the record, in a history that covers several. */
  decisions: readonly (Decision & { subjectTitle?: string })[];
}

/** Who decided what, when and why. Renders nothing for an empty list. */
export function DecisionHistory({ decisions }: DecisionHistoryProps) {
  if (decisions.length === 0) return null;
  return (
    <Section title="History">
      <CardList>
        {decisions.map(({ id, action, subjectTitle, staffName, createdAt, reason }) => {
          const { label, icon, tone } = ACTIONS[action];
          const attribution = joinParts(staffName, formatDateTime(createdAt));
          return (
            <ListRow
              key={id}
              icon={icon}
              tone={tone}
              title={joinParts(subjectTitle, label)}
              subtitle={reason ? `${attribution}\n“${reason}”` : attribution}
            />
          );
        })}
      </CardList>
    </Section>
  );
}
