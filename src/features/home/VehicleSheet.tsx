import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform, View, type ViewProps } from 'react-native';

import { createStyles, floatingShadow, radii, spacing } from '../../theme';
import type { VehicleSummary } from '../vehicles/types';
import { VehicleCard } from './VehicleCard';

interface VehicleSheetProps extends Pick<ViewProps, 'onLayout'> {
  vehicle: VehicleSummary;
  onClose: () => void;
}

export function VehicleSheet({ vehicle, onClose, onLayout }: VehicleSheetProps): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onClose]);

  return (
    <BottomSheet
      // By default, VoiceOver treats the whole sheet as one element and cannot reach its buttons.
      accessible={false}
      enablePanDownToClose
      handleComponent={null}
      backgroundStyle={styles.background}
      onClose={onClose}
    >
      <BottomSheetView style={styles.content} onLayout={onLayout} onAccessibilityEscape={onClose}>
        <View style={styles.handle} />
        <VehicleCard vehicle={vehicle} />
      </BottomSheetView>
    </BottomSheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  background: { ...floatingShadow, borderRadius: radii.sheet, backgroundColor: colors.surface },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
}));
