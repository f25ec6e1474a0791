import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ConnectivityBanner } from '../components/ConnectivityBanner';
import { Panel, Screen, ScrollContent, SearchField, Text } from '../components/ui';
import { RecentVehicles } from '../features/plateSearch/RecentVehicles';
import { SearchResults } from '../features/plateSearch/SearchResults';
import { MIN_SEARCH_LENGTH } from '../features/plateSearch/usePlateSearch';
import { buildPlateKey } from '../features/vehicles/plates';
import type { TabScreenProps } from '../lib/routes';
import { spacing } from '../theme';

/** Enough for the longest plate with a separator after every character. */
const MAX_INPUT_LENGTH = 20;

export function PlateSearchScreen({ navigation, route }: TabScreenProps<'PlateSearch'>): ReactNode {
  const { t } = useTranslation('plateSearch');
  const searchField = useRef<TextInput>(null);
  const [searchText, setSearchText] = useState('');
  const plateKey = buildPlateKey(searchText);
  const shouldFocusSearch = route.params?.shouldFocusSearch;

  useEffect(() => {
    if (!shouldFocusSearch) return;
    // A native input cannot take focus until its tab is attached, in the next frame.
    const frameId = requestAnimationFrame(() => {
      searchField.current?.focus();
      navigation.setParams({ shouldFocusSearch: false });
    });
    return () => cancelAnimationFrame(frameId);
  }, [navigation, shouldFocusSearch]);

  return (
    <Screen statusBarStyle="light">
      <Panel rings="corner" style={styles.panel}>
        <View style={styles.titles}>
          <Text role="heading" variant="title" color="inverseText">
            {t('title')}
          </Text>
          <Text variant="label" color="inverseTextSecondary">
            {t('hint', { count: MIN_SEARCH_LENGTH })}
          </Text>
        </View>
        <SearchField
          ref={searchField}
          isInverse
          autoCapitalize="characters"
          maxLength={MAX_INPUT_LENGTH}
          placeholder={t('placeholder')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </Panel>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <ScrollContent contentContainerStyle={styles.content}>
          <ConnectivityBanner message={t('offline')} />
          {plateKey.length < MIN_SEARCH_LENGTH ? (
            <RecentVehicles plateKey={plateKey} />
          ) : (
            <SearchResults plateKey={plateKey} />
          )}
        </ScrollContent>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg, paddingBottom: spacing.xl },
  titles: { paddingTop: spacing.xs },
  body: { flex: 1 },
  content: { paddingTop: spacing.md },
});
