import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ui';
import { useAuthentication } from '../../context/authentication';
import type { AccessCode } from '../codes/codeLinks';
import { useLinkedCode } from '../codes/linkedCode';
import { JoinConfirmationSheet } from './JoinConfirmationSheet';

/** Responds to a deep link: asks for an account if there is none, then asks before joining. */
export function LinkedCodePrompt(): ReactNode {
  const navigation = useNavigation();
  const { user } = useAuthentication();
  const { linkedCode, clearLinkedCode } = useLinkedCode();

  if (!linkedCode) return null;
  if (!user) return <AccountPrompt key={linkedCode.code} kind={linkedCode.kind} />;
  return (
    <JoinConfirmationSheet
      key={linkedCode.code}
      accessCode={linkedCode}
      onClose={clearLinkedCode}
      onJoined={(vehicleId) => vehicleId && navigation.navigate('VehicleFile', { vehicleId })}
    />
  );
}

function AccountPrompt({ kind }: Pick<AccessCode, 'kind'>): ReactNode {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(true);

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      title={t(`join.${kind}.invitation`)}
      message={t('account.message')}
      confirmLabel={t('account.register')}
      cancelLabel={t('account.signIn')}
      onConfirm={() => {
        setIsVisible(false);
        navigation.navigate('Register');
      }}
      onClose={() => setIsVisible(false)}
    />
  );
}
