import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import logoImage from '../../../assets/splash-icon.png';
import { Panel, Text } from '../../components/ui';
import { spacing } from '../../theme';

const WINDOW_HEIGHT_RATIO = 0.37;

export function BrandPanel(): ReactNode {
  const { t } = useTranslation(['authentication', 'common']);
  const minHeight = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;

  return (
    <Panel rings="center" style={[styles.panel, { minHeight }]}>
      <Image source={logoImage} alt="" style={styles.logo} />
      <Text role="heading" variant="display" color="inverseText">
        {t('common:appName')}
      </Text>
      <Text color="inverseTextSecondary" align="center">
        {t('tagline')}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  logo: { width: 72, height: 72, marginBottom: spacing.md },
});
