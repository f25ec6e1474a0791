import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

type VehicleRouteName = 'Tracking' | 'VehicleFile' | 'Playback' | 'Share' | 'Alarms';

/**
 * Opens a screen of a vehicle, or goes back if that is the previous screen. Tracking and the file
 * link to each other, and each copy on the stack would keep a map in memory.
 */
export function useOpenVehicle(): (routeName: VehicleRouteName, vehicleId: string) => void {
  const navigation = useNavigation();

  return (routeName, vehicleId) => {
    const { name, params = {} } = navigation.getState()?.routes.at(-2) ?? {};
    const isPreviousScreen =
      name === routeName && 'vehicleId' in params && params.vehicleId === vehicleId;
    // A search field's keyboard would otherwise stay open over the next screen.
    Keyboard.dismiss();
    if (isPreviousScreen) navigation.goBack();
    else navigation.navigate(routeName, { vehicleId });
  };
}
