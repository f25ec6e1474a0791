import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, Row, showErrorToast } from '../../components/ui';
import { useLanguage, type LanguagePreference } from '../../i18n';

const PREFERENCES: LanguagePreference[] = ['system', 'en', 'zh'];

export function LanguageRow(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'language' });
  const { preference, savePreference } = useLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Row
        icon="language-outline"
        title={t('title')}
        value={t(preference)}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('title')}
        options={PREFERENCES.map((value) => ({ value, title: t(value) }))}
        selectedValue={preference}
        onSelect={(value) => void savePreference(value).catch(showErrorToast)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
