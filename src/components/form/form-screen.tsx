import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { DiscardGuard } from '@/components/form/discard-guard';
import { RevealFieldContext } from '@/components/form/field';
import { FormActions } from '@/components/form/form-actions';
import { Screen, type ScreenProps } from '@/components/layout/screen';
import { Text } from '@/components/ui/text';
import { SCREEN_PADDING, spacing } from '@/constants/theme';
import type { FormSubmission } from '@/hooks/use-form-submit';

interface FormScreenProps extends Omit<ScreenProps, 'footer'> {
  submission: FormSubmission;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  /** A line above the submit button. */
  footnote?: string;
  /** Set when the input is saved as a draft, so that leaving needs no confirmation. */
  keepsDraft?: boolean;
  children: ReactNode;
}

export function FormScreen({
  submission,
  submitLabel,
  isSubmitDisabled,
  footnote,
  keepsDraft,
  children,
  ...screenProps
}: FormScreenProps) {
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  function revealField(field: View) {
    if (!content.current) return;
    field.measureLayout(content.current, (_, top) =>
      scrollView.current?.scrollTo({ y: Math.max(0, top - spacing.xl) }),
    );
  }

  const footer = (
    <View
      style={styles.footer}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footnote && (
        <Text variant="small" color="textSecondary" isCentered>
          {footnote}
        </Text>
      )}
      <FormActions submission={submission} label={submitLabel} isDisabled={isSubmitDisabled} />
    </View>
  );

  return (
    <Screen {...screenProps} footer={footer}>
      <KeyboardAwareScrollView
        ref={scrollView}
        // Clears the footer, which rides on the keyboard, and the field's error line.
        bottomOffset={footerHeight + 2 * spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <View ref={content} collapsable={false} style={styles.content}>
          <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
        </View>
      </KeyboardAwareScrollView>
      <DiscardGuard isEnabled={submission.hasUnsavedChanges && !keepsDraft} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.xxl },
  footer: { gap: spacing.sm },
});
