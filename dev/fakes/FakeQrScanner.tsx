import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import type { QrScanner, ViewfinderProps } from '../../src/services/device/types';
import { Emitter } from './Emitter';
import { FakePermissionGate } from './FakePermissionGate';

interface FakeViewfinderProps extends ViewfinderProps {
  scans: Emitter<string>;
  hasCamera: boolean;
}

function FakeViewfinder(props: FakeViewfinderProps): ReactElement {
  const { scans, hasCamera, isTorchOn, onScan, onError, style } = props;

  useEffect(() => scans.subscribe(onScan), [onScan, scans]);

  useEffect(() => {
    if (!hasCamera) onError();
  }, [hasCamera, onError]);

  return <View style={style} aria-label={`Camera preview, torch ${isTorchOn ? 'on' : 'off'}`} />;
}

export class FakeQrScanner extends FakePermissionGate implements QrScanner {
  hasCamera = true;
  private readonly scans = new Emitter<string>();

  Viewfinder = (props: ViewfinderProps): ReactElement => (
    <FakeViewfinder {...props} scans={this.scans} hasCamera={this.hasCamera} />
  );

  /** Simulates one camera frame that holds a QR code with `text`. */
  scanText(text: string): void {
    this.scans.emit(text);
  }
}
