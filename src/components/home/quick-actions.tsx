import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileText from 'lucide-react-native/icons/file-text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radius, spacing } from '@/constants/theme';

const ACTIONS: { title: string; label: string; icon: LucideIcon; href: Href }[] = [
  { title: 'Report', label: 'Report a problem', icon: Wrench, href: '/requests/new' },
  { title: 'Book', label: 'Book an amenity', icon: CalendarPlus, href: '/bookings' },
  { title: 'Documents', label: 'Documents', icon: FileText, href: '/documents' },
  { title: 'Ask us', label: 'Ask us a question', icon: MessageCircle, href: '/enquiries/new' },
];

export function QuickActions() {
  return (
    <Row align="stretch">
      {ACTIONS.map(({ title, label, icon, href }) => (
        <Touchable
          key={title}
          label={label}
          style={styles.tile}
          onPress={() => router.navigate(href)}
        >
          <Icon icon={icon} size="large" color="info" />
          <Text
            variant="caption"
            weight="semibold"
            color="slate"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {title}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.infoTint,
  },
});
