import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
} from '@notifee/react-native';
import type { Notifications } from '../services/deviceServices';
import type { KeyValueStorage } from '../services/storageServices';
import { Colors } from '../theme';

const REMINDER_ID = 'burn-reminder';
const CHANNEL_ID = 'burn';
/** Android reports "denied" both before the first prompt and after a refusal. */
const HAS_PROMPTED_KEY = 'notifications:hasPrompted';

export function createNativeNotifications(
  storage: KeyValueStorage,
): Notifications {
  // A tap only opens the app, but Notifee warns about each event that has no handler.
  notifee.onBackgroundEvent(async () => {});

  return {
    async requestPermission() {
      if ((await storage.getItem(HAS_PROMPTED_KEY)) === null) {
        await notifee.requestPermission({
          alert: true,
          badge: false,
          sound: false,
        });
        await storage.setItem(HAS_PROMPTED_KEY, 'true');
      }
    },

    async showBurnReminder({ title, body, channelName }) {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      if (authorizationStatus < AuthorizationStatus.AUTHORIZED) {
        return;
      }
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.DEFAULT,
        vibration: false,
      });
      await notifee.displayNotification({
        id: REMINDER_ID,
        title,
        body,
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          color: Colors.primary,
          ongoing: true,
          autoCancel: false,
          onlyAlertOnce: true,
          visibility: AndroidVisibility.PUBLIC,
          pressAction: { id: 'default' },
        },
        // The monitor already shows the reminder, and a banner would cover its header.
        ios: {
          foregroundPresentationOptions: {
            alert: false,
            banner: false,
            list: true,
            sound: false,
            badge: false,
          },
        },
      });
    },

    cancelBurnReminder: () => notifee.cancelNotification(REMINDER_ID),
  };
}
