import { createContext, type ReactNode, type Ref, use, useImperativeHandle, useRef } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

/** Scrolls a field into view. */
export const RevealFieldContext = createContext<((field: View) => void) | null>(null);

/** The props that every field bound to react-hook-form takes. */
export interface BoundFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
  /** Shares a row equally with its siblings. */
  isFlexible?: boolean;
}

interface FieldProps {
  label?: string;
  hint?: string;
  errorMessage?: string;
  /** Shown at the end of the line under the control, such as "51 / 1000". */
  counter?: string;
  isFlexible?: boolean;
  /** Takes `field.ref` of a control that cannot be focused, so an error scrolls it into view. */
  focusRef?: Ref<{ focus: () => void }>;
  children: ReactNode;
}

/** A control with its label above, and its hint or error below. */
export function Field({
  label,
  hint,
  errorMessage,
  counter,
  isFlexible,
  focusRef,
  children,
}: FieldProps) {
  const container = useRef<View>(null);
  const revealField = use(RevealFieldContext);
  useImperativeHandle(focusRef, () => ({
    focus: () => container.current && revealField?.(container.current),
  }));
  const note = errorMessage ?? hint;

  return (
    <View ref={container} collapsable={false} style={[styles.field, isFlexible && styles.flexible]}>
      {label && (
        <Text variant="small" weight="semibold">
          {label}
        </Text>
      )}
      {children}
      {(note || counter) && (
        <Row align="flex-start">
          <Text
            role={errorMessage ? 'alert' : undefined}
            variant={errorMessage ? 'small' : 'caption'}
            color={errorMessage ? 'danger' : 'textSecondary'}
            style={styles.flexible}
          >
            {note}
          </Text>
          <Text variant="caption" color="textSecondary">
            {counter}
          </Text>
        </Row>
      )}
    </View>
  );
}

/** Fields side by side. Give each `isFlexible`. */
export function FieldRow({ children }: { children: ReactNode }) {
  return (
    <Row gap="md" align="flex-start">
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  flexible: { flex: 1 },
});
