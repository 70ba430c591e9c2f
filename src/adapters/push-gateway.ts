import notifee, { AndroidImportance, type Event, EventType } from '@notifee/react-native';
import * as Notifications from 'expo-notifications';

export interface PushMessage {
  title: string;
  body: string;
  /** The app route that a tap opens. */
  route: string;
}

export type PushPermission = 'granted' | 'denied' | 'undetermined';

type Unsubscribe = () => void;

export interface PushGateway {
  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt. */
  requestPermission(): Promise<PushPermission>;
  /** Resolves to the push token, or to null without permission. */
  register(): Promise<string | null>;
  unregister(): Promise<void>;
  /** Subscribes to pushes that arrive in the foreground. */
  onReceive(handler: (message: PushMessage) => void): Unsubscribe;
  /** Subscribes to taps, including the one that started the app. */
  onOpen(handler: (route: string) => void): Unsubscribe;
  display(message: PushMessage): Promise<void>;
}

const CHANNEL = { id: 'default', name: 'Updates', importance: AndroidImportance.HIGH };

export function createPushGateway(): PushGateway {
  let openHandler: ((route: string) => void) | null = null;

  function openRoute(data: Record<string, unknown> | undefined) {
    if (typeof data?.route === 'string') openHandler?.(data.route);
  }

  async function handleNotifeeEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) openRoute(detail.notification?.data);
  }

  function handleExpoResponse(response: Notifications.NotificationResponse | null) {
    openRoute(response?.notification.request.content.data);
    Notifications.clearLastNotificationResponse();
  }

  // Notifee displays foreground pushes, so Expo's own banner is suppressed.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  notifee.onBackgroundEvent(handleNotifeeEvent);

  return {
    getPermission,

    async requestPermission() {
      // Android shows no prompt until a channel exists.
      await notifee.createChannel(CHANNEL);
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    async register() {
      if ((await getPermission()) !== 'granted') return null;
      await notifee.createChannel(CHANNEL);
      return (await Notifications.getExpoPushTokenAsync()).data;
    },

    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },

    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
        const { title, body, data } = request.content;
        handler({ title: title ?? '', body: body ?? '', route: String(data?.route ?? '/') });
      });
      return () => subscription.remove();
    },

    // Taps on remote pushes reach only expo-notifications, and taps on Notifee's only Notifee.
    onOpen(handler) {
      openHandler = handler;
      handleExpoResponse(Notifications.getLastNotificationResponse());
      void notifee.getInitialNotification().then((tap) => openRoute(tap?.notification.data));
      const subscription =
        Notifications.addNotificationResponseReceivedListener(handleExpoResponse);
      const unsubscribeFromNotifee = notifee.onForegroundEvent(handleNotifeeEvent);
      return () => {
        openHandler = null;
        subscription.remove();
        unsubscribeFromNotifee();
      };
    },

    async display({ title, body, route }) {
      await notifee.displayNotification({
        title,
        body,
        data: { route },
        android: {
          channelId: CHANNEL.id,
          smallIcon: 'notification_icon',
          pressAction: { id: 'default' },
        },
      });
    },
  };
}

async function getPermission(): Promise<PushPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

function toPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}
