import { PUSH_PATHS, type PushMessage, type PushService } from "@/services/push";
import * as Notifications from "expo-notifications";

const CHANNEL_ID = "reminders";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function toMessage({ request: { identifier, content } }: Notifications.Notification): PushMessage {
  return {
    id: identifier,
    title: content.title ?? "",
    body: content.body ?? "",
    path: PUSH_PATHS.find((path) => path === content.data?.path) ?? "/",
  };
}

export const devicePush: PushService = {
  async register() {
    // Android 13 shows its prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Reminders",
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return !granted && canAskAgain
      ? (await Notifications.requestPermissionsAsync()).granted
      : granted;
  },
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,
  onMessage(listener) {
    const onTap = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(toMessage(response.notification), true);
    };
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) =>
        listener(toMessage(notification), false),
      ),
      Notifications.addNotificationResponseReceivedListener(onTap),
    ];
    // The tap that launched the app came before anything was listening.
    onTap(Notifications.getLastNotificationResponse());
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
  async schedule({ id, title, body, path, time, isUrgent }) {
    const interruptionLevel = isUrgent ? "timeSensitive" : "active";
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { path }, sound: true, interruptionLevel },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: time,
        channelId: CHANNEL_ID,
      },
    });
  },
  cancel: Notifications.cancelScheduledNotificationAsync,
  scheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
};
