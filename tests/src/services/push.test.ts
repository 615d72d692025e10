import { devicePush } from "@/services/device/push";
import * as Notifications from "expo-notifications";

jest.mock("expo-notifications", (): Partial<typeof Notifications> => ({
  // The library's own, so that it checks the trigger and converts it for the phone.
  ...jest.requireActual<object>("expo-notifications/build/scheduleNotificationAsync"),
  ...jest.requireActual<object>("expo-notifications/build/Notifications.types"),
  ...jest.requireActual<object>("expo-notifications/build/NotificationChannelManager.types"),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));
jest.mock("expo-notifications/build/NotificationScheduler", () => ({
  scheduleNotificationAsync: jest.fn(),
}));

const library: any = Notifications;
const scheduler = jest.requireMock("expo-notifications/build/NotificationScheduler");

const MESSAGE = { id: "trial/end", title: "Ends soon", body: "In 2 days", path: "/account" };
const { id, title, body, path } = MESSAGE;
const notification = { request: { identifier: id, content: { title, body, data: { path } } } };

test("a notification shows while the app is open", async () => {
  const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test.each([
  [{ granted: true, canAskAgain: true }, 0, true],
  [{ granted: false, canAskAgain: true }, 1, true],
  [{ granted: false, canAskAgain: false }, 0, false],
])("with %j, registering prompts %d times and gives %s", async (permission, prompts, result) => {
  library.getPermissionsAsync.mockResolvedValue(permission);
  library.requestPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
  expect(await devicePush.register()).toBe(result);
  expect(library.requestPermissionsAsync).toHaveBeenCalledTimes(prompts);
});

test("a reminder is scheduled for its instant, and is listed and canceled by its id", async () => {
  const time = Date.UTC(2030, 0, 1);
  await devicePush.register();
  await devicePush.schedule({ ...MESSAGE, time, isUrgent: true });
  const [channelId] = library.setNotificationChannelAsync.mock.lastCall;
  expect(scheduler.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    id,
    { title, body, data: { path }, interruptionLevel: "timeSensitive" },
    { type: "date", timestamp: time, channelId },
  ]);

  library.getAllScheduledNotificationsAsync.mockResolvedValue([notification.request]);
  expect(await devicePush.scheduledIds()).toEqual([id]);
  await devicePush.cancel(id);
  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith(id);
});

test("the tap that launched the app, an arrival and a later tap each reach the listener", () => {
  const [listener, remove] = [jest.fn(), jest.fn()];
  library.addNotificationReceivedListener.mockReturnValue({ remove });
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove });
  library.getLastNotificationResponse.mockReturnValue({ notification });

  const stop = devicePush.onMessage(listener);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  library.addNotificationReceivedListener.mock.lastCall[0](notification);
  library.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification });
  expect(listener.mock.calls).toEqual([true, false, true].map((wasTapped) => [MESSAGE, wasTapped]));
  stop();
  expect(remove).toHaveBeenCalledTimes(2);
});
