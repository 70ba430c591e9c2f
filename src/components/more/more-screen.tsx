import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';

import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { getDocumentsPill } from '@/components/more/documents-pill';
import { ProfileCard } from '@/components/profile/profile-card';
import { CardList } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Pill, type PillContent } from '@/components/ui/pill';
import type { Tone } from '@/constants/theme';
import { useDocumentSlots } from '@/queries/use-documents';
import { useHome } from '@/queries/use-home';

/** The menu needs no data: a count appears beside its row when it has loaded. */
export function MoreScreen() {
  const home = useHome().data;
  const slots = useDocumentSlots().data ?? [];
  return (
    <Screen title="More">
      <ScrollContent>
        <ProfileCard />
        <CardList>
          <MenuRow title="Your lease" href="/leases" icon={ScrollText} tone="success" />
          <MenuRow
            title="Documents"
            href="/documents"
            icon={FileText}
            tone="success"
            pill={getDocumentsPill(slots)}
          />
          <MenuRow title="Find a home" href="/units" icon={Search} tone="success" />
        </CardList>
        <CardList>
          <MenuRow
            title="Community news"
            href="/news"
            icon={Megaphone}
            pill={getUnreadPill(home?.unreadAnnouncementCount)}
          />
          <MenuRow
            title="Enquiries"
            href="/enquiries"
            icon={MessageCircle}
            pill={getUnreadPill(home?.unreadEnquiryCount)}
          />
          <MenuRow title="Give feedback" href="/feedback" icon={Star} />
          <MenuRow title="Settings" href="/settings" icon={Settings} />
        </CardList>
      </ScrollContent>
    </Screen>
  );
}

function getUnreadPill(unreadCount = 0): PillContent | undefined {
  if (unreadCount === 0) return undefined;
  return { label: `${unreadCount > 99 ? '99+' : unreadCount} new`, tone: 'success' };
}

interface MenuRowProps {
  title: string;
  href: Href;
  icon: LucideIcon;
  tone?: Tone;
  pill?: PillContent;
}

function MenuRow({ href, pill, ...rowProps }: MenuRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={pill && <Pill {...pill} />}
      trailingLabel={pill?.label}
      // On a narrow phone the title, a pill and a chevron do not fit on one line.
      hasChevron={!pill}
      onPress={() => router.push(href)}
    />
  );
}
