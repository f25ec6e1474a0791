import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ConnectivityBanner } from '../../components/ConnectivityBanner';
import {
  QueryView,
  RowGroupSkeleton,
  ScrollContent,
  SkeletonGroup,
  useDiscardPrompt,
} from '../../components/ui';
import { useServerTime } from '../../lib/serverClock';
import { createStyles, radii, spacing } from '../../theme';
import { AlarmActions } from './AlarmActions';
import { AlarmHistory } from './AlarmHistory';
import { AlarmOverview } from './AlarmOverview';
import { ConflictBanner } from './ConflictBanner';
import { HandlingSheet } from './HandlingSheet';
import type { AlarmAction, AlarmDetail, PartialAlarm } from './types';
import type { HandlingConflict } from './useHandleAlarm';
import { useNoteForm } from './useNoteForm';

const CLOCK_INTERVAL_MS = 1_000;

interface AlarmPanelProps {
  alarm: PartialAlarm;
  detailQuery: UseQueryResult<AlarmDetail>;
}

/** Everything below the map on the detail screen. */
export function AlarmPanel({ alarm, detailQuery }: AlarmPanelProps): ReactNode {
  const styles = useStyles();
  const now = useServerTime(CLOCK_INTERVAL_MS);
  const [action, setAction] = useState<AlarmAction | null>(null);
  const [conflict, setConflict] = useState<HandlingConflict | null>(null);
  const noteForm = useNoteForm();
  const isActive = alarm.state !== 'closed';
  const { discardPrompt } = useDiscardPrompt(noteForm.formState.isDirty && isActive);

  return (
    <View style={styles.panel}>
      {/* The key resets the scroll offset, which brings the conflict banner into view. */}
      <ScrollContent key={conflict ? 'conflict' : 'default'} contentContainerStyle={styles.content}>
        <ConnectivityBanner />
        {conflict && <ConflictBanner {...conflict} />}
        <AlarmOverview alarm={alarm} now={now} />
        <QueryView
          query={detailQuery}
          skeleton={
            <SkeletonGroup>
              <RowGroupSkeleton rowCount={2} />
            </SkeletonGroup>
          }
        >
          {(detail) => <AlarmHistory alarm={detail} now={now} />}
        </QueryView>
      </ScrollContent>
      {alarm.canHandle && isActive && (
        <AlarmActions canAcknowledge={alarm.state === 'open'} onSelect={setAction} />
      )}
      {action && (
        <HandlingSheet
          alarmId={alarm.id}
          action={action}
          form={noteForm}
          onResponse={setConflict}
          onClose={() => setAction(null)}
        />
      )}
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
