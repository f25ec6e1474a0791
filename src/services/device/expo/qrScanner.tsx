import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';

import type { QrScanner, ViewfinderProps } from '../types';
import { convertPermission } from './convertPermission';

function Viewfinder({ isTorchOn, onScan, onError, style }: ViewfinderProps): ReactElement {
  return (
    <CameraView
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export const expoQrScanner: QrScanner = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(convertPermission),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(convertPermission),
  Viewfinder,
};
