import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

/** Navigates from the search. The keyboard would otherwise stay open over the next screen. */
export function useOpenVehicle(): (
  routeName: 'Tracking' | 'VehicleFile',
  vehicleId: string,
) => void {
  const navigation = useNavigation();
  return (routeName, vehicleId) => {
    Keyboard.dismiss();
    navigation.navigate(routeName, { vehicleId });
  };
}
