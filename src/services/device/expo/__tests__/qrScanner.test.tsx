import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { expoQrScanner } from '../qrScanner';

function renderViewfinder() {
  const handlers = { onScan: jest.fn(), onError: jest.fn() };
  render(<expoQrScanner.Viewfinder isTorchOn {...handlers} />);
  return handlers;
}

it('scans only QR codes, with the back camera and its torch', () => {
  renderViewfinder();

  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
    facing: 'back',
    enableTorch: true,
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
  });
});

it('reports the text of a native barcode event', () => {
  const { onScan } = renderViewfinder();

  fireEvent(screen.root, 'barcodeScanned', { nativeEvent: { type: 'qr', data: 'scanned text' } });

  expect(onScan).toHaveBeenCalledWith('scanned text');
});

it('reports a native mount error', () => {
  const { onError } = renderViewfinder();

  fireEvent(screen.root, 'mountError', { nativeEvent: { message: 'Camera in use' } });

  expect(onError).toHaveBeenCalled();
});
