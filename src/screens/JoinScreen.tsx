import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/ui';
import { CodeInput } from '../features/codes/CodeInput';
import type { AccessCode } from '../features/codes/codeLinks';
import { JoinConfirmationSheet } from '../features/sharing/JoinConfirmationSheet';
import { useRedeemCode } from '../features/sharing/useRedeemCode';
import type { StackScreenProps } from '../lib/routes';

export function JoinScreen({ navigation, route }: StackScreenProps<'Join'>): ReactNode {
  const { kind } = route.params;
  const { t } = useTranslation('sharing');
  const [unexpectedCode, setUnexpectedCode] = useState<AccessCode | null>(null);
  const redemption = useRedeemCode(leaveScreen);

  function leaveScreen(vehicleId: string | null): void {
    if (vehicleId) navigation.replace('VehicleFile', { vehicleId });
    else navigation.goBack();
  }

  function submitCode(accessCode: AccessCode): void {
    if (accessCode.kind === kind) redemption.mutate(accessCode);
    else setUnexpectedCode(accessCode);
  }

  return (
    <Screen title={t(`join.${kind}.title`)}>
      <CodeInput
        kind={kind}
        instruction={t(`join.${kind}.instruction`)}
        isPending={redemption.isPending}
        error={redemption.error}
        onSubmit={submitCode}
        onReset={redemption.reset}
      />
      {unexpectedCode && (
        <JoinConfirmationSheet
          accessCode={unexpectedCode}
          onJoined={leaveScreen}
          onClose={() => setUnexpectedCode(null)}
        />
      )}
    </Screen>
  );
}
