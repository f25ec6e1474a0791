import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/ui';
import type { VehicleFieldProps } from './formValues';
import { TypeField } from './TypeField';

interface IdentityFieldsProps extends VehicleFieldProps {
  onPlateSubmit: () => void;
}

/** The plate, the type and the terminal ID. */
export function IdentityFields({
  control,
  vehicle,
  onPlateSubmit,
}: IdentityFieldsProps): ReactNode {
  const { t } = useTranslation('vehicleForm');

  return (
    <>
      <FormTextField
        control={control}
        name="plate"
        label={t('plate.label')}
        placeholder={t('plate.placeholder')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={onPlateSubmit}
      />
      <TypeField control={control} />
      <FormTextField
        control={control}
        name="terminalId"
        label={t('terminal.id')}
        placeholder={t('terminal.idPlaceholder')}
        hint={vehicle?.hasTerminal === false ? t('terminal.notFitted') : undefined}
        // Terminal IDs are mostly digits, but can contain case-sensitive letters.
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}
