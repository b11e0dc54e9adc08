import { expect, test, vi } from 'vitest';
import { localReminders } from './local-reminders';

const scheduledRequests = vi.hoisted((): object[] => []);
vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  cancelAllScheduledNotificationsAsync: async () => scheduledRequests.splice(0),
  scheduleNotificationAsync: async (request: object) => scheduledRequests.push(request),
}));

test('keeps only the last of two overlapping replacements', async () => {
  await Promise.all([
    localReminders.replaceAll([{ title: 'Tidelock', body: 'first', delayMs: 5000 }]),
    localReminders.replaceAll([{ title: 'Tidelock', body: 'second', delayMs: 5000 }]),
  ]);
  expect(scheduledRequests).toMatchObject([{ content: { body: 'second' } }]);
});

test.each([
  [0, 1],
  [1001, 2],
])('schedules a delay of %i ms as %i s', async (delayMs, seconds) => {
  await localReminders.replaceAll([{ title: 'Tidelock', body: 'open', delayMs }]);
  expect(scheduledRequests).toMatchObject([{ trigger: { seconds } }]);
});
