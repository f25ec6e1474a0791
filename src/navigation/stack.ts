import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import type { StackParamList } from '../lib/routes';

export const Stack = createNativeStackNavigator<StackParamList>();

/** Each screen draws its own top bar. */
export const stackOptions: NativeStackNavigationOptions = { headerShown: false };
