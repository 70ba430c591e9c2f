import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { toApiError } from '@/api/api-error';
import { MAX_MESSAGE_LENGTH } from '@/components/conversation/message-schema';
import { DiscardGuard } from '@/components/form/discard-guard';
import { Banner } from '@/components/ui/banner';
import { RoundButton } from '@/components/ui/round-button';
import { Row } from '@/components/ui/stack';
import { TextInput } from '@/components/ui/text-input';
import { colors, sizes, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-device-status';
import type { Conversation } from '@/queries/use-conversation';
import { formatNumber } from '@/utils/numbers';
import { countCharacters } from '@/utils/text';

const TOO_LONG_MESSAGE = `Keep it to ${formatNumber(MAX_MESSAGE_LENGTH)} characters or fewer.`;

interface ComposerProps {
  conversation: Conversation;
  closedFooter?: ReactNode;
}

export function Composer({ conversation, closedFooter }: ComposerProps) {
  const { sending, discardFailedAttempt } = conversation;
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const characterCount = countCharacters(text);
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;

  function changeText(changedText: string) {
    discardFailedAttempt();
    setText(changedText);
  }

  function sendMessage() {
    sending.mutate(text.trim(), {
      // Keeps what was typed while the request was in flight.
      onSuccess: () => setText((currentText) => currentText.replace(text, '')),
    });
  }

  // Unsent text stays on screen when the other side closes the conversation.
  if (closedFooter && text === '') return closedFooter;
  return (
    <>
      {isTooLong && <Banner tone="danger" message={TOO_LONG_MESSAGE} />}
      {sending.isError && (
        <Banner tone="danger" title="Not sent." message={toApiError(sending.error).message} />
      )}
      <Row align="flex-end">
        <TextInput
          aria-label="Write a message"
          placeholder="Write a message"
          multiline
          numberOfLines={text === '' ? 1 : undefined}
          value={text}
          isInvalid={isTooLong}
          style={styles.input}
          onChangeText={changeText}
        />
        <Row justify="center" style={styles.sendControl}>
          {sending.isPending ? (
            <ActivityIndicator aria-label="Sending" color={colors.success} />
          ) : (
            <RoundButton
              icon={ArrowUp}
              label="Send message"
              variant="primary"
              isDisabled={!isOnline || characterCount === 0 || isTooLong}
              onPress={sendMessage}
            />
          )}
        </Row>
      </Row>
      <DiscardGuard isEnabled={characterCount > 0 && !sending.isPending} />
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    maxHeight: 3 * sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.control / 2,
  },
  sendControl: { width: sizes.touchTarget, height: sizes.control },
});
