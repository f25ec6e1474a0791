import BottomSheet, {
  BottomSheetView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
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

/** Screen readers announce the default background as a slider named "Bottom Sheet". */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} />;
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
      accessibilityRole="none"
      accessibilityLabel={null}
      enablePanDownToClose
      handleComponent={null}
      backgroundComponent={SheetBackground}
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
  background: {
    ...floatingShadow,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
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
