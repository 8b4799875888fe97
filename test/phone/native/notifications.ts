import { device } from '../device';

const STATUS = { unasked: -1, denied: 0, allowed: 1 };

/** The phone's notification centre. `answer` is what its user will say when asked. */
export const notifications = () =>
  (device().notifications ??= { permission: 'unasked', answer: 'allowed', scheduled: new Map(), tapped: null });

const settings = async () => ({ authorizationStatus: STATUS[notifications().permission], android: {}, ios: {} });
const cancel = async ids => ids.forEach(id => notifications().scheduled.delete(id));

export const NotifeeApiModule = {
  addListener() {},
  removeListeners() {},
  getConstants: () => ({}),
  getNotificationSettings: settings,
  requestPermission() {
    if (notifications().permission === 'unasked') notifications().permission = notifications().answer;
    return settings();
  },
  createChannel: async () => {},
  createTriggerNotification: async (notification, { timestamp }) =>
    notifications().scheduled.set(notification.id, { ...notification, timestamp }),
  getTriggerNotificationIds: async () => [...notifications().scheduled.keys()],
  cancelTriggerNotificationsWithIds: cancel,
  cancelAllNotificationsWithIds: cancel,
  getInitialNotification: async () => notifications().tapped && { notification: notifications().tapped },
};
