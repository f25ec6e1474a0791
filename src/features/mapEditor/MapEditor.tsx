import { useNavigation } from '@react-navigation/native';
import { useMemo, type ComponentProps, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { MapCanvas } from '../../components/map/MapCanvas';
import { MapHeader } from '../../components/map/MapHeader';
import { useMeasuredHeight } from '../../components/map/useMeasuredHeight';
import { Screen, useBottomPadding } from '../../components/ui';
import { createStyles, floatingShadow, radii, spacing } from '../../theme';

interface MapEditorProps extends PropsWithChildren, ComponentProps<typeof MapCanvas> {
  title: string;
  /** Buttons that float at the trailing edge, above the panel. */
  controls: ReactNode;
}

/** A full-screen map with a floating header. `children` fill the panel at the bottom. */
export function MapEditor(props: MapEditorProps): ReactNode {
  const { title, controls, children, ...canvasProps } = props;
  const styles = useStyles();
  const navigation = useNavigation();
  const paddingBottom = useBottomPadding();
  const [top, measureHeader] = useMeasuredHeight();
  const [bottom, measurePanel] = useMeasuredHeight();
  const insets = useMemo(() => ({ top, bottom }), [top, bottom]);

  return (
    <Screen>
      <MapCanvas {...canvasProps} insets={insets} />
      <MapHeader title={title} onBack={() => navigation.goBack()} onLayout={measureHeader} />
      <View style={styles.controls}>{controls}</View>
      <View style={[styles.panel, { paddingBottom }]} onLayout={measurePanel}>
        {children}
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  controls: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  panel: {
    ...floatingShadow,
    gap: spacing.md,
    padding: spacing.screen,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
