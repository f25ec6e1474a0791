import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Divider,
  EmptyState,
  Icon,
  List,
  ListSkeleton,
  QueryView,
  ScrollContent,
  Text,
} from '../../components/ui';
import { capitalizeText, preventWrapping } from '../../lib/formatText';
import { formatDayAndTime, formatDuration } from '../../lib/formatTime';
import { useServerTime } from '../../lib/serverClock';
import { spacing } from '../../theme';
import type { SosCall } from '../sos/types';
import { CallerSummary } from './CallerSummary';
import { useResolvedCalls } from './queries';

export function ResolvedCallList(): ReactNode {
  const { t } = useTranslation('sosDesk');
  const query = useResolvedCalls();
  const now = useServerTime(60_000);

  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={4} />}>
      {(calls) =>
        calls.length === 0 ? (
          <ScrollContent onRefresh={query.refetch}>
            <EmptyState
              icon="time-outline"
              title={t('noResolvedCalls.title')}
              message={t('noResolvedCalls.message')}
            />
          </ScrollContent>
        ) : (
          <List
            data={calls}
            keyExtractor={(call) => call.id}
            renderItem={({ item }) => <ResolvedCallCard call={item} now={now} />}
            pagination={query}
            onRefresh={query.refetch}
          />
        )
      }
    </QueryView>
  );
}

function ResolvedCallCard({ call, now }: { call: SosCall; now: number }): ReactNode {
  const { t } = useTranslation('sosDesk');
  const name = call.resolvedByName;
  const durationSeconds = differenceInSeconds(call.resolvedAt ?? now, call.triggeredAt);
  const duration = preventWrapping(formatDuration(durationSeconds));

  return (
    <Card>
      <CallerSummary call={call} detail={capitalizeText(formatDayAndTime(call.triggeredAt, now))} />
      <Divider />
      <View style={styles.resolution}>
        <Icon name="checkmark-circle" size={18} color="onSuccessContainer" />
        <Text variant="label" color="textSecondary" style={styles.resolutionText}>
          {name ? t('resolvedByAfter', { name, duration }) : t('resolvedAfter', { duration })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  resolution: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  resolutionText: { flex: 1 },
});
