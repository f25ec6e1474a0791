import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button, Screen, StatusBarBackground, Text, useBottomPadding } from '../components/ui';
import { BrandPanel } from '../features/authentication/BrandPanel';
import { SignInForm } from '../features/authentication/SignInForm';
import type { StackScreenProps } from '../lib/routes';
import { spacing } from '../theme';

/** Space below the password field's caret that keeps the submit button above the keyboard. */
const KEYBOARD_OFFSET = 136;

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation('authentication');
  const paddingBottom = useBottomPadding();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <Screen statusBarStyle="light">
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <BrandPanel />
        <SignInForm
          onForgotPassword={(identifier) => navigation.navigate('PasswordReset', { identifier })}
        />
        <View style={styles.registerLine}>
          <Text variant="label" color="textSecondary">
            {t('signIn.registerPrompt')}
          </Text>
          <Button
            variant="text"
            isCompact
            label={t('register.title')}
            onPress={() => navigation.navigate('Register')}
          />
        </View>
      </KeyboardAwareScrollView>
      {isScrolled && <StatusBarBackground />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  registerLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
});
