import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'alerts';

/** Shows local notifications. A browser has none, so there the badge is the only alert. */
export function createNotificationPresenter() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    async requestPermission() {
      if (Platform.OS === 'web') return false;
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: 'Baize',
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    present: (content) => Notifications.scheduleNotificationAsync({ content, trigger: { channelId: CHANNEL_ID } }),
    onPress(handler) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
        handler(response.notification.request.content.data),
      );
      return () => subscription.remove();
    },
  };
}
