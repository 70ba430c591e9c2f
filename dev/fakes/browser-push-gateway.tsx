import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import type { PushGateway, PushMessage, PushPermission } from '@/adapters/push-gateway';
import { CardList } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { spacing } from '@/constants/theme';

const PERMISSION_KEY = 'fake-push-permission';
const DISPLAY_DURATION_MS = 6_000;

const useNotification = create<{ message: PushMessage | null }>(() => ({ message: null }));
const openHandlers = new Set<(route: string) => void>();

/** The permission and the banner of a phone. `receiveFakePushes` adds the token and delivery. */
export const browserPushGateway: PushGateway = {
  getPermission: async () =>
    (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as PushPermission,

  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },

  register: async () => null,
  unregister: async () => undefined,
  onReceive: () => () => undefined,

  onOpen(handler) {
    openHandlers.add(handler);
    return () => openHandlers.delete(handler);
  },

  async display(message) {
    useNotification.setState({ message });
    setTimeout(() => hideNotification(message), DISPLAY_DURATION_MS);
  },
};

function hideNotification(message: PushMessage) {
  if (useNotification.getState().message === message) useNotification.setState({ message: null });
}

function openNotification(message: PushMessage) {
  hideNotification(message);
  openHandlers.forEach((handler) => handler(message.route));
}

export function BrowserNotification() {
  const { message } = useNotification();
  if (!message) return null;
  return (
    <View role="region" aria-label="Notification" style={styles.notification}>
      <CardList>
        <ListRow
          icon={Bell}
          tone="success"
          title={message.title}
          subtitle={message.body}
          subtitleLineCount={2}
          onPress={() => openNotification(message)}
        />
      </CardList>
    </View>
  );
}

const styles = StyleSheet.create({
  notification: { position: 'absolute', top: spacing.sm, start: spacing.sm, end: spacing.sm },
});
