import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, EmptyState, QueryView, SectionHeader } from '../../components/ui';
import { spacing } from '../../theme';
import { useFleet } from '../vehicles/queries';
import { useOpenVehicle } from '../vehicles/useOpenVehicle';
import { MatchList } from './MatchList';
import { MatchListSkeleton } from './MatchListSkeleton';
import { MAX_MATCH_COUNT, usePlateSearch } from './usePlateSearch';

/** The matches for `plateKey`, followed by shortcuts to the recently tracked vehicles. */
export function SearchResults({ plateKey }: { plateKey: string }): ReactNode {
  const { t } = useTranslation('plateSearch');
  const openVehicle = useOpenVehicle();
  const search = usePlateSearch(plateKey);
  const recentVehicles = useFleet().data ?? [];

  return (
    <>
      <QueryView query={search} skeleton={<MatchListSkeleton />}>
        {(matches) =>
          matches.length === 0 ? (
            <EmptyState
              icon="search"
              title={t('noMatch.title', { plateKey })}
              message={t('noMatch.message')}
              style={styles.noMatch}
            />
          ) : (
            <MatchList
              title={t(matches.length < MAX_MATCH_COUNT ? 'matchCount' : 'truncated', {
                count: matches.length,
              })}
              vehicles={matches}
              plateKey={plateKey}
            />
          )
        }
      </QueryView>
      {recentVehicles.length > 0 && (
        <View>
          <SectionHeader title={t('recent')} />
          <View style={styles.chips}>
            {recentVehicles.map(({ id, plate }) => (
              <Chip
                key={id}
                icon="time-outline"
                label={plate}
                accessibilityLabel={t('trackAgain', { plate })}
                onPress={() => openVehicle('Tracking', id)}
              />
            ))}
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Stays at the top, where the keyboard does not cover it.
  noMatch: { flexGrow: 0 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.xs },
});
