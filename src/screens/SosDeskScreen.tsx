import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConnectivityBanner } from '../components/ConnectivityBanner';
import { Banner, Chip, ChipRow, Screen } from '../components/ui';
import { useCurrentUser } from '../context/authentication';
import { useConnectivity } from '../context/connectivity';
import { OpenCallList } from '../features/sosDesk/OpenCallList';
import { useOpenCalls, useWaitingCalls } from '../features/sosDesk/queries';
import { ResolvedCallList } from '../features/sosDesk/ResolvedCallList';
import type { Schemas } from '../services/api/types';
import { spacing } from '../theme';

export function SosDeskScreen(): ReactNode {
  const { t } = useTranslation('sosDesk');
  const [filter, setFilter] = useState<Schemas['SosCallFilter']>('open');
  const { companyName } = useCurrentUser();
  const { isOnline } = useConnectivity();
  const { data: openCalls, isRefetchError } = useOpenCalls();
  const count = openCalls?.length;
  const newestWaitingCallId = useWaitingCalls().at(-1)?.id;

  // The history must not hide a call that needs a response.
  useFocusEffect(
    useCallback(() => {
      if (newestWaitingCallId) setFilter('open');
    }, [newestWaitingCallId]),
  );

  return (
    <Screen title={t('title')} subtitle={count ? t('openCount', { count }) : (companyName ?? '')}>
      <View style={styles.controls}>
        <ConnectivityBanner message={t('offline')} style={styles.banner} />
        {isOnline && isRefetchError && (
          <Banner
            icon="alert-circle-outline"
            title={t('refetchFailed.title')}
            message={t('refetchFailed.message')}
            style={styles.banner}
          />
        )}
        <ChipRow>
          <Chip
            label={count ? t('filters.openWithCount', { count }) : t('filters.open')}
            isSelected={filter === 'open'}
            onPress={() => setFilter('open')}
          />
          <Chip
            label={t('filters.resolved')}
            isSelected={filter === 'resolved'}
            onPress={() => setFilter('resolved')}
          />
        </ChipRow>
      </View>
      {filter === 'open' ? <OpenCallList /> : <ResolvedCallList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingBottom: spacing.sm },
  banner: { marginHorizontal: spacing.screen },
});
