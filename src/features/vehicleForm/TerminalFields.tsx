import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DatePickerDialog } from '../../components/DatePickerDialog';
import { FormTextField, RowGroup, SegmentedControl, Text } from '../../components/ui';
import { capitalizeText } from '../../lib/formatText';
import { formatDay } from '../../lib/formatTime';
import { getServerTime } from '../../lib/serverClock';
import { spacing } from '../../theme';
import { DetachTerminalRow } from './DetachTerminalRow';
import type { VehicleFieldProps } from './formValues';
import { PickerRow } from './PickerRow';

const SYSTEM_VOLTS = [12, 24] as const;

export function TerminalFields({ control, vehicle }: VehicleFieldProps): ReactNode {
  const { t } = useTranslation('vehicleForm', { keyPrefix: 'terminal' });
  const { field: voltsField } = useController({ control, name: 'systemVolts' });
  const terminalId = useWatch({ control, name: 'terminalId' });
  const isDetached = vehicle?.hasTerminal === false && terminalId.trim() === '';

  return (
    <RowGroup>
      <View style={styles.inputs}>
        <View style={styles.voltsField}>
          <Text variant="label" weight="medium">
            {t('systemVolts')}
          </Text>
          <SegmentedControl
            accessibilityLabel={t('systemVolts')}
            options={SYSTEM_VOLTS.map((volts) => ({ value: volts, label: t('volts', { volts }) }))}
            value={voltsField.value}
            onChange={voltsField.onChange}
          />
          <Text variant="label" color="textSecondary">
            {t('systemVoltsHint')}
          </Text>
        </View>
        {!isDetached && (
          <FormTextField
            control={control}
            name="simNumber"
            label={t('simNumber')}
            placeholder={t('optional')}
            // An ICCID can contain letters.
            keyboardType="numbers-and-punctuation"
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            autoComplete="off"
          />
        )}
      </View>
      {!isDetached && <InstallDateField control={control} />}
      {vehicle?.hasTerminal && <DetachTerminalRow vehicle={vehicle} />}
    </RowGroup>
  );
}

function InstallDateField({ control }: VehicleFieldProps): ReactNode {
  const { t } = useTranslation('vehicleForm', { keyPrefix: 'terminal' });
  const { field } = useController({ control, name: 'installedAt' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const now = new Date(getServerTime());
  const installDate = new Date(field.value ?? now);

  return (
    <>
      <PickerRow
        icon="calendar-outline"
        title={t('installed')}
        value={capitalizeText(formatDay(installDate, now))}
        onPress={() => setIsPickerVisible(true)}
      />
      {isPickerVisible && (
        <DatePickerDialog
          title={t('installed')}
          mode="date"
          value={installDate}
          maximumDate={now}
          onConfirm={(date) => {
            setIsPickerVisible(false);
            field.onChange(date.toISOString());
          }}
          onDismiss={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inputs: { gap: spacing.md, padding: spacing.card },
  voltsField: { gap: 6 },
});
