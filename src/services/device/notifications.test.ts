import {
  cancelAllScheduledNotificationsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = createNotifications({ now: () => new Date('2030-01-01') });
const reminder = (title, day = '2030-06-01') => ({ at: new Date(day), title, body: 'Have a look' });
const pendingTitles = () => pending.map(({ content }) => content.title);
let pending = [];

cancelAllScheduledNotificationsAsync.mockImplementation(async () => (pending = []));
scheduleNotificationAsync.mockImplementation(async (request) => pending.push(request));

it('reports a permission that was given', async () => {
  expect(await notifications.requestPermission('Reminders')).toBe(true);
});

it("reports no permission when notifications are off in the system's settings", async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ status: 'denied', granted: true });
  expect(await notifications.requestPermission('Reminders')).toBe(false);
});

it('names a channel on Android only', async () => {
  await notifications.requestPermission('Lembretes');
  const name = setNotificationChannelAsync.mock.lastCall?.[1].name;
  expect(name).toBe(Platform.select({ android: 'Lembretes', ios: undefined }));
});

it('puts the new notifications in the place of the old', async () => {
  await notifications.replaceAll([reminder('Old')]);
  await notifications.replaceAll([reminder('New', '2031-02-03')]);
  expect(pending).toEqual([
    {
      content: { title: 'New', body: 'Have a look' },
      trigger: { type: 'date', date: new Date('2031-02-03'), channelId: 'reminders' },
    },
  ]);
});

it('leaves out a notification whose time has come', async () => {
  await notifications.replaceAll([reminder('Now', '2030-01-01'), reminder('Later')]);
  expect(pendingTitles()).toEqual(['Later']);
});

it('keeps only the later list when two calls overlap', async () => {
  await Promise.all([
    notifications.replaceAll([reminder('First')]),
    notifications.replaceAll([reminder('Second')]),
  ]);
  expect(pendingTitles()).toEqual(['Second']);
});

it('schedules again after a failure', async () => {
  scheduleNotificationAsync.mockRejectedValueOnce(new Error('Refused'));
  await expect(notifications.replaceAll([reminder('First')])).rejects.toThrow('Refused');
  await notifications.replaceAll([reminder('Second')]);
  expect(pendingTitles()).toEqual(['Second']);
});

it('shows a notification that falls due while the app is open', async () => {
  await notifications.replaceAll([reminder('Soon')]);
  const [{ handleNotification }] = setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});
