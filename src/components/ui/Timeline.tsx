import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing, type Tone } from '../../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const MARKER_SIZE = 28;

export interface TimelineStep {
  title: string;
  detail?: string;
  /** Text that a user wrote at this step. */
  note?: string;
  /** A step without a marker has not been reached. */
  marker?: { icon: IconName; tone: Tone };
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      {steps.map(({ title, detail, note, marker }, index) => {
        const hasNextStep = index < steps.length - 1;
        return (
          <View key={index} accessible style={styles.step}>
            <View style={styles.markerColumn}>
              {marker ? (
                <IconTile {...marker} size={MARKER_SIZE} isRound />
              ) : (
                <View style={styles.emptyMarker} />
              )}
              {hasNextStep && <View style={styles.connector} />}
            </View>
            <View style={[styles.text, hasNextStep && styles.spacedText]}>
              <Text weight="medium" color={marker ? 'text' : 'textSecondary'}>
                {title}
              </Text>
              {detail ? (
                <Text variant="label" color="textSecondary">
                  {detail}
                </Text>
              ) : null}
              {note ? (
                <View style={styles.note}>
                  <Text variant="label">{note}</Text>
                </View>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  markerColumn: { alignItems: 'center' },
  emptyMarker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.full,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  text: { flex: 1, paddingTop: spacing.xxs },
  note: {
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  spacedText: { paddingBottom: spacing.lg },
}));
