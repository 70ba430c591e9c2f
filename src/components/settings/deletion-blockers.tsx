import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import DoorOpen from 'lucide-react-native/icons/door-open';
import FileText from 'lucide-react-native/icons/file-text';
import Wallet from 'lucide-react-native/icons/wallet';

import type { DeletionBlocker } from '@/api/generated';
import { CardList } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';

interface BlockerContent {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  /** Where the user can resolve it. */
  href: Href;
}

const BLOCKERS: Record<DeletionBlocker, BlockerContent> = {
  open_application: {
    title: 'Withdraw your application',
    subtitle: "If you've paid the deposit, ask the team to cancel it.",
    icon: FileText,
    href: '/',
  },
  open_lease: {
    title: 'Complete your move-out',
    subtitle: 'Start it from your lease.',
    icon: DoorOpen,
    href: '/leases',
  },
  unpaid_charge: {
    title: "Settle what's unpaid",
    subtitle: 'Every charge must be paid or cancelled.',
    icon: Wallet,
    href: '/payments',
  },
  unsent_refund: {
    title: 'Wait for your refund',
    subtitle: "We'll tell you as soon as we've sent it.",
    icon: Banknote,
    href: '/payments',
  },
};

export function DeletionBlockers({ blockers }: { blockers: readonly DeletionBlocker[] }) {
  return (
    <CardList>
      {blockers.map((blocker) => {
        const { href, ...content } = BLOCKERS[blocker];
        return (
          <ListRow
            key={blocker}
            {...content}
            tone="warning"
            onPress={() => router.dismissTo(href)}
          />
        );
      })}
    </CardList>
  );
}
