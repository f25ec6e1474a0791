import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ui';
import type { AccessCode } from '../codes/codeLinks';
import { CodeText } from '../codes/CodeText';
import { type JoinHandler, useRedeemCode } from './useRedeemCode';

interface JoinConfirmationSheetProps {
  accessCode: AccessCode;
  onJoined: JoinHandler;
  onClose: () => void;
}

/** Asks before redeeming a code that came from a link, or whose kind the user did not expect. */
export function JoinConfirmationSheet(props: JoinConfirmationSheetProps): ReactNode {
  const { accessCode, onJoined, onClose } = props;
  const { t } = useTranslation('sharing');
  const redemption = useRedeemCode((vehicleId) => {
    onClose();
    onJoined(vehicleId);
  });

  return (
    <ConfirmationSheet
      isVisible
      title={t(`join.${accessCode.kind}.question`)}
      message={t(`join.${accessCode.kind}.consequence`)}
      confirmLabel={t(`join.${accessCode.kind}.confirm`)}
      isPending={redemption.isPending}
      error={redemption.error}
      onConfirm={() => redemption.mutate(accessCode)}
      onClose={onClose}
    >
      <CodeText code={accessCode.code} />
    </ConfirmationSheet>
  );
}
