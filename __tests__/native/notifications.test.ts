import notifee from '@notifee/react-native';
import { createNativeNotifications } from '../../src/native/notifications';
import { setPlatform } from './support/platform';

// The library's validators run, so a field that it would refuse fails the test.
jest.mock('@notifee/react-native', () => {
  const validateNotification = jest.requireActual(
    '@notifee/react-native/dist/validators/validateNotification',
  ).default;
  const validateChannel = jest.requireActual(
    '@notifee/react-native/dist/validators/validateAndroidChannel',
  ).default;
  return {
    __esModule: true,
    ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
    ...jest.requireActual(
      '@notifee/react-native/dist/types/NotificationAndroid',
    ),
    default: {
      onBackgroundEvent: jest.fn(),
      requestPermission: jest.fn(),
      getNotificationSettings: jest.fn(),
      createChannel: jest.fn(async channel => validateChannel(channel)),
      displayNotification: jest.fn(async notification =>
        validateNotification(notification),
      ),
      cancelNotification: jest.fn(),
    },
  };
});

const CONTENT = {
  title: 'Stay with the laser',
  body: 'A burn is running',
  channelName: 'Burns',
};

function createNotifications(values = new Map()) {
  return createNativeNotifications({
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1 });
});

it('prompts once across restarts', async () => {
  const values = new Map();

  await createNotifications(values).requestPermission();
  await createNotifications(values).requestPermission();

  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});

it('shows an ongoing reminder on its channel that opens the app', async () => {
  await createNotifications().showBurnReminder(CONTENT);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    title: 'Stay with the laser',
    android: {
      channelId: notifee.createChannel.mock.lastCall[0].id,
      ongoing: true,
      pressAction: { id: 'default' },
    },
  });
});

it('shows nothing after a refusal', async () => {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 0 });

  await createNotifications().showBurnReminder(CONTENT);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

it('cancels a reminder that was shown before a restart', async () => {
  await createNotifications().showBurnReminder(CONTENT);

  await createNotifications().cancelBurnReminder();

  expect(notifee.cancelNotification).toHaveBeenCalledWith(
    notifee.displayNotification.mock.lastCall[0].id,
  );
});
