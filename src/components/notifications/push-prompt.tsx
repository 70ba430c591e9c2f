import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { usePushPermission, useRequestPushPermission } from '@/queries/use-push';

const DISMISSED_KEY = 'push-prompt-dismissed';

/** Explains notifications before the system's prompt, until the user answers either. */
export function PushPrompt({ message }: { message: string }) {
  const permission = usePushPermission();
  const request = useRequestPushPermission();
  const dismissal = useQuery({
    queryKey: ['push', 'dismissal'],
    queryFn: async () => (await AsyncStorage.getItem(DISMISSED_KEY)) !== null,
    networkMode: 'always',
  });

  async function dismissPrompt() {
    await AsyncStorage.setItem(DISMISSED_KEY, 'true');
    await dismissal.refetch();
  }

  if (permission !== 'undetermined' || dismissal.data !== false) return null;
  return (
    <Card gradient="highlight">
      <Row gap="md" align="flex-start">
        <IconTile icon={BellRing} tone="plain" />
        <Column isFlexible>
          <Text weight="semibold">Stay in the loop</Text>
          <Text variant="small" color="slate">
            {message}
          </Text>
        </Column>
      </Row>
      <Row>
        <Button label="Not now" variant="secondary" isFlexible onPress={dismissPrompt} />
        <Button
          label="Turn on"
          variant="dark"
          isFlexible
          onPress={() => request.mutate(undefined, { onSettled: dismissPrompt })}
        />
      </Row>
    </Card>
  );
}
