import type { MoveStatus } from '@/api/generated';
import type { PillContent } from '@/components/ui/pill';

export const MOVE_OUT_STATUS_PILLS: Record<MoveStatus, PillContent> = {
  submitted: { label: 'Notice given', tone: 'warning' },
  scheduled: { label: 'Booked', tone: 'info' },
  completed: { label: 'Moved out', tone: 'success' },
  rejected: { label: 'Called off', tone: 'danger' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};
