// The phone's side of notifications, location and navigation, on a fake clock. Import it before any app code.
import { beforeEach, jest } from "@jest/globals";

jest.mock("expo-router", () => ({
  router: { navigate: jest.fn(), push: jest.fn() },
  usePathname: () => "/",
  useIsFocused: () => true,
}));
jest.mock("@react-native-community/datetimepicker", () => () => null);
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock("expo-task-manager", () => {
  const tasks = new Map();
  return { tasks, defineTask: (name, run) => tasks.set(name, run) };
});
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock("expo-location", () => ({
  Accuracy: jest.requireActual("expo-location").Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  addPushTokenListener: jest.fn(() => ({ remove() {} })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));

export const GRANTED = { status: "granted", granted: true, canAskAgain: true };
export const REFUSED = { status: "denied", granted: false, canAskAgain: true };
export const REFUSED_FOR_GOOD = { ...REFUSED, canAskAgain: false };

/** What the system holds for the app. */
export const phone = {};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Object.assign(phone, { location: GRANTED, notifications: GRANTED, tracking: null, scheduled: new Map() });

  const background = jest.requireMock("expo-background-task");
  phone.wakeUps = new Set();
  background.registerTaskAsync.mockImplementation(async (task) => phone.wakeUps.add(task));
  background.unregisterTaskAsync.mockImplementation(async (task) => phone.wakeUps.delete(task));

  const location = jest.requireMock("expo-location");
  location.getForegroundPermissionsAsync.mockImplementation(async () => phone.location);
  location.requestForegroundPermissionsAsync.mockImplementation(async () => phone.location);
  location.hasStartedLocationUpdatesAsync.mockImplementation(async () => phone.tracking !== null);
  location.startLocationUpdatesAsync.mockImplementation(
    async (task, options) => (phone.tracking = { task, options }),
  );
  location.stopLocationUpdatesAsync.mockImplementation(async () => (phone.tracking = null));

  const notifications = jest.requireMock("expo-notifications");
  notifications.getPermissionsAsync.mockImplementation(async () => phone.notifications);
  notifications.getNotificationChannelAsync.mockResolvedValue(null);
  notifications.getDevicePushTokenAsync.mockResolvedValue({ data: "token-1" });
  notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    phone.scheduled.set(request.identifier, request),
  );
  notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) => phone.scheduled.delete(id));
});
