import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Illustration, type IllustrationTone } from '@/components/ui/illustration';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';

export interface StateViewProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: IllustrationTone;
  action?: ButtonProps;
}

/** The illustration with a title, one sentence and the next action, centred in the free space. */
export function StateView({ icon, title, message, tone, action }: StateViewProps) {
  return (
    <View style={styles.state}>
      <Illustration icon={icon} tone={tone} />
      <Column gap="sm" style={styles.text}>
        <Text variant="heading" role="heading" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  return (
    <StateView
      icon={CloudAlert}
      tone="danger"
      title={title}
      message={message}
      action={{ label: 'Try again', icon: RotateCw, variant: 'secondary', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.lg,
  },
  text: { maxWidth: 310 },
});
