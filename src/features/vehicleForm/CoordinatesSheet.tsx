import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormTextField, Sheet } from '../../components/ui';
import { i18n } from '../../i18n';
import type { Depot } from '../../lib/routes';
import { parseCoordinates } from './depotCoordinates';

const coordinatesSchema = z.object({
  depot: z
    .string()
    .transform(parseCoordinates)
    .pipe(
      z.custom<Depot>(Boolean, { error: () => i18n.t('vehicleForm:depot.coordinatesInvalid') }),
    ),
});

interface CoordinatesSheetProps {
  isVisible: boolean;
  onSubmit: (depot: Depot) => void;
  onClose: () => void;
}

/** Sets the depot without the map, for screen reader users and when map tiles fail to load. */
export function CoordinatesSheet({
  isVisible,
  onSubmit,
  onClose,
}: CoordinatesSheetProps): ReactNode {
  const { t } = useTranslation('vehicleForm', { keyPrefix: 'depot' });
  const form = useForm({ resolver: zodResolver(coordinatesSchema), defaultValues: { depot: '' } });
  const submitForm = form.handleSubmit(({ depot }) => {
    onClose();
    onSubmit(depot);
  });

  return (
    <Sheet isVisible={isVisible} title={t('enterCoordinates')} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="depot"
        label={t('coordinatesLabel')}
        hint={t('coordinatesHint')}
        autoFocus
        autoComplete="off"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label={t('showOnMap')} onPress={() => void submitForm()} />
    </Sheet>
  );
}
