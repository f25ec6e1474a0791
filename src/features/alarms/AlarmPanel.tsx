import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ConnectivityBanner } from '../../components/ConnectivityBanner';
import { ScrollContent, useDiscardPrompt } from '../../components/ui';
import { useServerTime } from '../../lib/serverClock';
import { createStyles, radii, spacing } from '../../theme';
import { AlarmActions } from './AlarmActions';
import { AlarmHistory } from './AlarmHistory';
import { AlarmOverview } from './AlarmOverview';
import { ConflictBanner } from './ConflictBanner';
import { HandlingSheet } from './HandlingSheet';
import type { AlarmDetail } from './types';
import { useAlarmHandling } from './useAlarmHandling';

const CLOCK_INTERVAL_MS = 1_000;

/** Everything below the map on the detail screen. */
export function AlarmPanel({ alarm }: { alarm: AlarmDetail }): ReactNode {
  const styles = useStyles();
  const now = useServerTime(CLOCK_INTERVAL_MS);
  const handling = useAlarmHandling(alarm.id);
  const { conflict } = handling;
  const hasActions = alarm.canHandle && alarm.state !== 'closed';
  const { discardPrompt } = useDiscardPrompt(hasActions && handling.hasDraftNote);

  return (
    <View style={styles.panel}>
      {/* The key resets the scroll offset, which brings the conflict banner into view. */}
      <ScrollContent key={conflict ? 'conflict' : 'default'} contentContainerStyle={styles.content}>
        <ConnectivityBanner />
        {conflict && <ConflictBanner alarm={alarm} unsavedNote={conflict.unsavedNote} />}
        <AlarmOverview alarm={alarm} now={now} />
        <AlarmHistory alarm={alarm} now={now} />
      </ScrollContent>
      {hasActions && (
        <AlarmActions canAcknowledge={alarm.state === 'open'} onSelect={handling.selectAction} />
      )}
      <HandlingSheet handling={handling} />
      {discardPrompt}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { paddingTop: spacing.screen },
}));
