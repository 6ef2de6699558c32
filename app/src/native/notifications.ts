import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import { z } from 'zod';
import type { NoticeTarget, Notifications } from '../platform';

/** Android lets the user silence each channel by itself. */
const CHANNEL_NAMES = { question: 'Explanations', room: 'Messages', device: 'Calculator' };
const noticeTarget = z.object({ kind: z.enum(['question', 'room', 'device']), id: z.string() });

/** Call it once, outside any component: notifee wants its background handler at start-up. */
export function createNotifications(): Notifications {
  const listeners = new Set<(target: NoticeTarget) => void>();
  /** The press that started the app comes before any screen listens. */
  let unheard: NoticeTarget | undefined;
  let asked = false;

  function pressed(notification: Notification | undefined): void {
    const target = noticeTarget.safeParse(notification?.data).data;
    if (!target) return;
    if (listeners.size === 0) unheard = target;
    for (const listener of listeners) listener(target);
  }

  function onEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) pressed(detail.notification);
  }

  async function isAllowed(): Promise<boolean> {
    const ask = !asked && AppState.currentState === 'active';
    asked ||= ask;
    const settings = await (ask ? notifee.requestPermission() : notifee.getNotificationSettings());
    return settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(onEvent(event)));
  // iOS sends the press that started the app as an ordinary event.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then((initial) => pressed(initial?.notification));
  }

  return {
    async show({ title, body, target }) {
      if (!(await isAllowed())) return;
      await notifee.createChannel({
        id: target.kind,
        name: CHANNEL_NAMES[target.kind],
        importance: AndroidImportance.HIGH,
      });
      await notifee.displayNotification({
        id: `${target.kind}:${target.id}`,
        title: asPlainText(title),
        body: asPlainText(body),
        data: { ...target },
        android: {
          channelId: target.kind,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
      });
    },

    onPress(listener) {
      listeners.add(listener);
      if (unheard) listener(unheard);
      unheard = undefined;
      return () => listeners.delete(listener);
    },
  };
}

/** On Android notifee reads text as HTML, which would swallow the rest of "x<y". */
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}
