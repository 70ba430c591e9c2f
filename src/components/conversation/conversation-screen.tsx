import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import type Animated from 'react-native-reanimated';

import { Composer } from '@/components/conversation/composer';
import { MessageList } from '@/components/conversation/message-list';
import { useBottomInset } from '@/components/layout/insets';
import { Screen, type ScreenProps } from '@/components/layout/screen';
import { SCREEN_PADDING, spacing } from '@/constants/theme';
import type { Conversation } from '@/queries/use-conversation';

interface ConversationScreenProps extends Omit<ScreenProps, 'footer' | 'toolbar'> {
  conversation: Conversation;
  /** Shown while there are no messages. */
  emptyMessage?: string;
  /** Replaces the composer when the conversation takes no more messages. */
  closedFooter?: ReactNode;
  /** Opens at the latest message instead of at `children`. */
  opensAtEnd?: boolean;
}

/** A record's details in `children`, above its live messages and a composer. */
export function ConversationScreen({
  conversation,
  emptyMessage,
  closedFooter,
  opensAtEnd = false,
  children,
  ...screenProps
}: ConversationScreenProps) {
  const scrollView = useRef<Animated.ScrollView>(null);
  const bottomInset = useBottomInset();
  const messages = conversation.messages.data?.rows;
  // Undefined until the messages load, and null while there are none.
  const shownLatestId = useRef<string | null>(undefined);

  function revealNewMessage() {
    if (!messages) return;
    const latestId = messages[0]?.id ?? null;
    const isFirstLoad = shownLatestId.current === undefined;
    if (isFirstLoad ? opensAtEnd : latestId !== shownLatestId.current) {
      scrollView.current?.scrollToEnd({ animated: !isFirstLoad });
    }
    shownLatestId.current = latestId;
  }

  return (
    <Screen
      {...screenProps}
      footer={<Composer conversation={conversation} closedFooter={closedFooter} />}
    >
      <KeyboardChatScrollView
        ref={scrollView}
        tabIndex={0}
        // The keyboard covers the footer's bottom inset, so the content rises by that much less.
        offset={bottomInset - spacing.md}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
        onContentSizeChange={revealNewMessage}
      >
        {children}
        <MessageList query={conversation.messages} emptyMessage={emptyMessage} />
      </KeyboardChatScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.lg },
});
