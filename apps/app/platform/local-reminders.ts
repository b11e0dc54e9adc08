import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { PRODUCT_NAME } from '../constants/product';
import type { Reminder, Reminders } from '../services';

const CHANNEL_ID = 'reminders';

async function rescheduleReminders(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { delayMs, title, body } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        // iOS refuses an interval of zero.
        seconds: Math.max(1, Math.ceil(delayMs / 1000)),
        channelId: CHANNEL_ID,
      },
    });
  }
}

let lastReplacement = Promise.resolve();

export const localReminders: Reminders = {
  async requestPermission() {
    // Android shows its permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: PRODUCT_NAME,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  replaceAll(reminders) {
    // Replacements run one at a time: two that overlapped would both schedule.
    const replaceReminders = () => rescheduleReminders(reminders);
    lastReplacement = lastReplacement.then(replaceReminders, replaceReminders);
    return lastReplacement;
  },
};
