import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevice } from '../core/device/DeviceServices';

/** Opens the screen of a pressed notification. The lock, when on, still covers it. */
export function useNotificationLinks(): void {
  const { notifier } = useDevice();
  const navigation = useNavigation();

  useEffect(
    () =>
      notifier.subscribeToPress(target => {
        if (target.type === 'client')
          navigation.navigate('ClientCard', { clientId: target.clientId });
        else navigation.navigate('BookingRequests');
      }),
    [navigation, notifier],
  );
}
