import { StyleSheet, View } from 'react-native';

import type { Message } from '@/api/generated';
import { Avatar } from '@/components/ui/avatar';
import { LinkedText } from '@/components/ui/linked-text';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radius, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/providers/user-context';
import { formatTime } from '@/utils/dates';
import { joinParts } from '@/utils/text';

export function MessageBubble({ message }: { message: Message }) {
  const isOwn = message.authorId === useCurrentUser().id;
  return (
    <Row align="flex-start" style={isOwn ? styles.ownRow : styles.otherRow}>
      {!isOwn && <Avatar name={message.authorName} size="small" />}
      <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'} isFlexible>
        <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
          <LinkedText color={isOwn ? 'textOnDark' : 'text'}>{message.body}</LinkedText>
        </View>
        <Text variant="caption" color="textSecondary">
          {joinParts(!isOwn && message.authorName, formatTime(message.createdAt))}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  ownRow: { paddingStart: spacing.xxxl + spacing.lg },
  otherRow: { paddingEnd: spacing.xxxl },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  ownBubble: { borderTopEndRadius: spacing.xs, backgroundColor: colors.slate },
  otherBubble: { borderTopStartRadius: spacing.xs, backgroundColor: colors.infoTint },
});
