import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectivityBanner } from '../../components/ConnectivityBanner';
import { Banner, Button, EmptyState, ScrollContent, Text } from '../../components/ui';
import { useServices } from '../../context/services';
import { usePermission } from '../../context/usePermission';
import { CodeForm } from './CodeForm';
import { CodeScanner } from './CodeScanner';
import type { CodeInputProps } from './types';

type InputMode = 'camera' | 'keyboard' | 'cameraFailed';

/** Reads a code with the camera or the keyboard. Without a usable camera, the keyboard leads. */
export function CodeInput(props: CodeInputProps): ReactNode {
  const { t } = useTranslation(['codes', 'common']);
  const { qrScanner } = useServices();
  const { permission, requestPermission } = usePermission(qrScanner);
  const [mode, setMode] = useState<InputMode>('camera');

  function switchMode(nextMode: InputMode): void {
    props.onReset();
    setMode(nextMode);
  }

  if (permission === undefined) return null;

  if (permission === 'denied' || permission === 'blocked') {
    const label = t(permission === 'denied' ? 'scanner.allow' : 'common:openSettings');
    return (
      <CodeForm {...props}>
        <Banner
          icon="camera-off-outline"
          title={t('scanner.cameraOff')}
          message={t('scanner.cameraOffMessage')}
          action={{ label, onPress: requestPermission }}
        />
      </CodeForm>
    );
  }

  if (mode !== 'camera') {
    return (
      <CodeForm {...props}>
        {mode === 'cameraFailed' && (
          <Banner
            icon="camera-off-outline"
            title={t('scanner.cameraFailed')}
            message={t('scanner.cameraFailedMessage')}
          />
        )}
        <Button
          variant="outlined"
          icon="scan"
          label={t('form.scanInstead')}
          onPress={() => switchMode('camera')}
        />
      </CodeForm>
    );
  }

  return (
    <ScrollContent>
      <ConnectivityBanner message={t('scanner.offline')} />
      {permission === 'granted' ? (
        <>
          <CodeScanner {...props} onCameraError={() => setMode('cameraFailed')} />
          <Text color="textSecondary" align="center">
            {props.instruction}
          </Text>
        </>
      ) : (
        <>
          <EmptyState
            icon="qrcode-scan"
            title={t('scanner.permissionTitle')}
            message={`${props.instruction}\n\n${t('scanner.permissionMessage')}`}
          />
          <Button label={t('common:continue')} onPress={requestPermission} />
        </>
      )}
      <Button
        variant="outlined"
        icon="keypad-outline"
        label={t('scanner.typeInstead')}
        onPress={() => switchMode('keyboard')}
      />
    </ScrollContent>
  );
}
