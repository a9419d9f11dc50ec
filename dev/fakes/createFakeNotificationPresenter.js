/** Records notifications instead of showing them; expo-notifications cannot be imported in Expo Go on Android. */
export function createFakeNotificationPresenter({ isPermitted = true } = {}) {
  const pressHandlers = new Set();
  const notifications = [];
  return {
    notifications,
    requestPermission: async () => isPermitted,
    present: async (notification) => notifications.push(notification),
    onPress(handler) {
      pressHandlers.add(handler);
      return () => pressHandlers.delete(handler);
    },
    triggerPress: (notification) => pressHandlers.forEach((handler) => handler(notification.data)),
  };
}
