import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectivityBanner } from '../../components/ConnectivityBanner';
import { SubmitButton } from '../../components/SubmitButton';
import {
  Banner,
  Card,
  ErrorBanner,
  FormContent,
  RowGroup,
  SectionHeader,
} from '../../components/ui';
import { translateError } from '../../i18n';
import type { VehicleDetail } from '../vehicles/types';
import { DepotField } from './DepotField';
import { DestructiveRow } from './DestructiveRow';
import { DriverField } from './DriverField';
import { GeofenceField } from './GeofenceField';
import { IdentityFields } from './IdentityFields';
import { PhotoField } from './PhotoField';
import { PickerErrorNotice } from './PickerErrorNotice';
import { SpeedLimitField } from './SpeedLimitField';
import { TerminalFields } from './TerminalFields';
import { useVehicleForm } from './useVehicleForm';

/** Edits `vehicle`, or creates a vehicle if it is undefined. */
export function VehicleForm({ vehicle }: { vehicle: VehicleDetail | undefined }): ReactNode {
  const { t } = useTranslation('vehicleForm');
  const { form, error, ...state } = useVehicleForm(vehicle);
  const fieldProps = { control: form.control, vehicle };

  const footer = (
    <>
      {error && state.isPhotoError ? (
        <Banner icon="image-outline" title={t('photo.notSaved')} message={translateError(error)} />
      ) : (
        <ErrorBanner error={error} />
      )}
      <PickerErrorNotice {...fieldProps} />
      <SubmitButton label={t('save')} isPending={state.isPending} onPress={state.submitForm} />
    </>
  );

  return (
    <FormContent footer={footer}>
      <ConnectivityBanner message={t('offline')} />
      <Card>
        <PhotoField
          savedPhotoUrl={vehicle?.photoUrl ?? null}
          change={state.photoChange}
          onChange={state.setPhotoChange}
        />
        <IdentityFields {...fieldProps} onPlateSubmit={() => form.setFocus('terminalId')} />
      </Card>
      <RowGroup>
        <DriverField {...fieldProps} />
        <DepotField {...fieldProps} />
        <GeofenceField {...fieldProps} />
        <SpeedLimitField {...fieldProps} />
      </RowGroup>
      <SectionHeader title={t('terminal.section')} />
      <TerminalFields {...fieldProps} />
      {vehicle && (
        <RowGroup>
          <DestructiveRow
            icon="trash-outline"
            label={t('deletion.action')}
            confirmation={{
              title: t('deletion.title', { plate: vehicle.plate }),
              message: t('deletion.message'),
            }}
            onConfirm={() => state.deleteVehicle(vehicle)}
          />
        </RowGroup>
      )}
      {state.discardPrompt}
    </FormContent>
  );
}
