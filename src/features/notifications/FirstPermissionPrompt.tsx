import AsyncStorage from '@react-native-async-storage/async-storage';
import { type ReactNode, useEffect, useState } from 'react';

import { useCurrentUser } from '../../context/authentication';
import { useServices } from '../../context/services';
import { usePermission } from '../../context/usePermission';
import { useFleet } from '../vehicles/queries';
import { PermissionSheet } from './PermissionSheet';

/** Offers notifications once per user, as soon as there is something to be notified about. */
export function FirstPermissionPrompt(): ReactNode {
  const user = useCurrentUser();
  const { permission } = usePermission(useServices().pushGateway);
  const vehicleCount = useFleet().data?.length ?? 0;
  const [isAnswered, setIsAnswered] = useState(true);
  const storageKey = `pushPromptAnswered.${user.id}`;

  useEffect(() => {
    AsyncStorage.getItem(storageKey).then((value) => setIsAnswered(value !== null), console.warn);
  }, [storageKey]);

  function recordAnswer(): void {
    setIsAnswered(true);
    AsyncStorage.setItem(storageKey, 'true').catch(console.warn);
  }

  const canPrompt = permission === 'undetermined' || permission === 'denied';
  const hasNotificationSource = user.role !== 'family' || vehicleCount > 0;
  if (isAnswered || !canPrompt || !hasNotificationSource) return null;
  return <PermissionSheet onClose={recordAnswer} />;
}
