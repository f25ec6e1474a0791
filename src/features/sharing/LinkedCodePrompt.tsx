import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAuthentication } from '../../context/authentication';
import { useLinkedCode } from '../codes/linkedCode';
import { JoinConfirmationSheet } from './JoinConfirmationSheet';

/** Asks before redeeming the code of a deep link, as soon as a user is signed in. */
export function LinkedCodePrompt(): ReactNode {
  const navigation = useNavigation();
  const { user } = useAuthentication();
  const { linkedCode, clearLinkedCode } = useLinkedCode();

  if (!linkedCode || !user) return null;
  return (
    <JoinConfirmationSheet
      key={linkedCode.code}
      accessCode={linkedCode}
      onClose={clearLinkedCode}
      onJoined={(vehicleId) => vehicleId && navigation.navigate('VehicleFile', { vehicleId })}
    />
  );
}
