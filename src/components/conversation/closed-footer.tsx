import { Button, type ButtonProps } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

/** Says why a conversation takes no more messages, and offers the next step. */
export function ClosedFooter({ message, action }: { message: string; action?: ButtonProps }) {
  return (
    <>
      <Text variant="small" color="textSecondary" isCentered>
        {message}
      </Text>
      {action && <Button variant="secondary" {...action} />}
    </>
  );
}
