import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, SegmentedControl, Sheet, TextField } from '../../components/ui';
import { formatSpeed } from '../../lib/formatMeasurement';
import { speedLimitSchema, type VehicleFieldProps } from './formValues';
import { PickerRow } from './PickerRow';

const PRESET_OPTIONS = ['30', '40', '50', '60', '80'].map((value) => ({ value, label: value }));

export function SpeedLimitField({ control }: VehicleFieldProps): ReactNode {
  const { t } = useTranslation(['vehicleForm', 'common']);
  const { field, fieldState } = useController({ control, name: 'speedLimitKmh' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { data: speedLimitKmh } = speedLimitSchema.safeParse(field.value);

  function confirmLimit(): void {
    field.onBlur();
    if (speedLimitKmh) setIsSheetVisible(false);
  }

  return (
    <>
      <PickerRow
        icon="speedometer-outline"
        title={t('speedLimit.label')}
        value={speedLimitKmh ? formatSpeed(speedLimitKmh) : field.value}
        error={fieldState.error?.message}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('speedLimit.label')}
        onClose={() => setIsSheetVisible(false)}
      >
        <SegmentedControl
          accessibilityLabel={t('speedLimit.label')}
          options={PRESET_OPTIONS}
          value={field.value}
          onChange={field.onChange}
        />
        <TextField
          label={t('speedLimit.inputLabel')}
          hint={t('speedLimit.hint')}
          error={fieldState.error?.message}
          value={field.value}
          inputMode="numeric"
          selectTextOnFocus
          onChangeText={field.onChange}
          onSubmitEditing={confirmLimit}
        />
        <Button label={t('common:done')} onPress={confirmLimit} />
      </Sheet>
    </>
  );
}
