import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorBanner, OptionSheet, Row, RowGroup, SectionHeader } from '../../components/ui';
import type { Draft } from './draft';
import { useAudiences } from './useAudiences';

export function AudienceField({ control }: { control: Control<Draft> }): ReactNode {
  const { t } = useTranslation('notices');
  const { options, getAudienceName, error, reloadCompanies } = useAudiences();
  const {
    field: { value: companyId, onChange },
  } = useController({ control, name: 'companyId' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t('compose.audience');
  const audienceName = getAudienceName(companyId);

  return (
    <>
      <SectionHeader title={label} />
      <RowGroup>
        <Row
          icon="business-outline"
          title={audienceName}
          aria-label={`${label}: ${audienceName}`}
          onPress={() => setIsSheetVisible(true)}
        />
      </RowGroup>
      <OptionSheet
        isVisible={isSheetVisible}
        title={label}
        options={options}
        selectedValue={companyId}
        footer={<ErrorBanner error={error} onRetry={reloadCompanies} />}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
