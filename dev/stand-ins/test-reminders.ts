import type { Reminder, Reminders } from '@tidelock/app/services';

/** Keeps reminders for the dev panel to list. Expo Go on Android lacks expo-notifications. */
export const testReminders: Reminders & { scheduled: Reminder[] } = {
  scheduled: [],
  requestPermission: async () => true,
  async replaceAll(reminders) {
    testReminders.scheduled = reminders;
  },
};
