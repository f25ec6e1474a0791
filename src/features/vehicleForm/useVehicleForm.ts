import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast, useDiscardPrompt } from '../../components/ui';
import { useFormMutation } from '../../components/useFormMutation';
import { useServices } from '../../context/services';
import type { StackScreenProps } from '../../lib/routes';
import type { VehicleDetail } from '../vehicles/types';
import {
  buildCreateBody,
  buildFormInput,
  buildFormSchema,
  buildUpdateBody,
  type VehicleFormInput,
  type VehicleFormOutput,
} from './formValues';
import { useVehicleRequests, type PhotoChange } from './useVehicleRequests';

type ScreenProps = StackScreenProps<'VehicleForm'>;
type Form = UseFormReturn<VehicleFormInput, unknown, VehicleFormOutput>;

interface VehicleFormState extends ReturnType<typeof useFormMutation> {
  form: Form;
  photoChange: PhotoChange | null;
  setPhotoChange: (change: PhotoChange | null) => void;
  /** True if `error` came from the photo, after the other fields were saved. */
  isPhotoError: boolean;
  deleteVehicle: (vehicle: VehicleDetail) => Promise<void>;
  discardPrompt: ReactNode;
}

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** Copies the results that the depot picker and the geofence editor return into the form. */
function useReturnedValues({ setValue }: Form): void {
  const { depot, geofenceId } = useRoute<ScreenProps['route']>().params ?? {};

  useEffect(() => {
    if (!depot) return;
    setValue('depotLat', depot.lat, SET_VALUE_OPTIONS);
    setValue('depotLng', depot.lng, SET_VALUE_OPTIONS);
  }, [depot, setValue]);

  useEffect(() => {
    if (geofenceId) setValue('geofenceId', geofenceId, SET_VALUE_OPTIONS);
  }, [geofenceId, setValue]);
}

export function useVehicleForm(vehicle: VehicleDetail | undefined): VehicleFormState {
  const { t } = useTranslation('vehicleForm');
  const navigation = useNavigation<ScreenProps['navigation']>();
  const { haptics } = useServices();
  const requests = useVehicleRequests();
  const form = useForm({
    resolver: zodResolver(buildFormSchema(vehicle)),
    mode: 'onTouched',
    // Fields that the user has not changed follow the server's data.
    values: buildFormInput(vehicle),
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
  });
  const [photoChange, setPhotoChange] = useState<PhotoChange | null>(null);
  const [isPhotoError, setIsPhotoError] = useState(false);
  const { discardPrompt, allowExit } = useDiscardPrompt(
    form.formState.isDirty || photoChange !== null,
  );
  useReturnedValues(form);

  function closeForm(destination: 'previousScreen' | 'vehicleList'): void {
    allowExit();
    if (destination === 'previousScreen') navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'Vehicles' });
  }

  async function savePhoto(vehicleId: string, change: PhotoChange): Promise<void> {
    try {
      await requests.savePhoto(vehicleId, change);
    } catch (error) {
      // A new vehicle exists by now, so the next attempt must update it.
      navigation.setParams({ vehicleId });
      setIsPhotoError(true);
      throw error;
    }
  }

  const mutation = useFormMutation(form, async (values) => {
    setIsPhotoError(false);
    const { id, plate } = await (vehicle
      ? requests.updateVehicle(vehicle.id, buildUpdateBody(values, vehicle))
      : requests.createVehicle(buildCreateBody(values)));
    if (photoChange) await savePhoto(id, photoChange);
    haptics.playFeedback('success');
    showToast(t('saved', { plate }));
    // If another screen opened during the request, the form stays below it as an edit form.
    if (navigation.isFocused()) closeForm(vehicle ? 'previousScreen' : 'vehicleList');
    else navigation.setParams({ vehicleId: id });
  });

  async function deleteVehicle({ id, plate }: VehicleDetail): Promise<void> {
    await requests.deleteVehicle(id);
    showToast(t('deletion.done', { plate }));
    closeForm('vehicleList');
  }

  return {
    ...mutation,
    form,
    photoChange,
    setPhotoChange,
    isPhotoError,
    deleteVehicle,
    discardPrompt,
  };
}
