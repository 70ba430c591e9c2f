import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet } from 'react-native';

import { ENQUIRY_STATUSES, type EnquiryThread } from '@/components/enquiries/enquiry';
import { IconTile } from '@/components/ui/icon-tile';
import { Pill } from '@/components/ui/pill';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { UnreadDot } from '@/components/ui/unread-dot';
import { spacing } from '@/constants/theme';
import { formatAge } from '@/utils/dates';
import { joinParts } from '@/utils/text';

interface EnquiryRowProps {
  enquiry: EnquiryThread;
  /** The customer's name, in the staff list. */
  senderName?: string;
  isUnread?: boolean;
  onPress: () => void;
}

export function EnquiryRow({ enquiry, senderName, isUnread = false, onPress }: EnquiryRowProps) {
  const status = ENQUIRY_STATUSES[enquiry.status];
  const caption = joinParts(senderName, formatAge(enquiry.lastMessageAt));
  const labelParts = [enquiry.subject, caption, status.label, isUnread && 'Unread'];
  return (
    <Touchable label={labelParts.filter(Boolean).join(', ')} style={styles.row} onPress={onPress}>
      <IconTile icon={MessageCircle} tone={status.tone} />
      <Column gap="xs" isFlexible>
        <Row justify="space-between">
          <Text weight={isUnread ? 'bold' : 'semibold'} numberOfLines={1}>
            {enquiry.subject}
          </Text>
          {isUnread && <UnreadDot />}
        </Row>
        <Text variant="small" color={isUnread ? 'text' : 'textSecondary'} numberOfLines={2}>
          {enquiry.lastMessagePreview}
        </Text>
        <Row justify="space-between">
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
          <Pill {...status} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.lg },
});
