import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SubmitButton } from '../../components/SubmitButton';
import { ErrorBanner, FormTextField, Sheet } from '../../components/ui';
import { useFormMutation } from '../../components/useFormMutation';
import { i18n } from '../../i18n';
import { buildTextSchema } from '../../lib/textSchema';
import constraints from '../../services/api/constraints.json';

const nameSchema = z.object({
  name: buildTextSchema(constraints.GeofenceCreate.name.maxLength, () =>
    i18n.t('geofences:name.required'),
  ),
});

interface GeofenceNameSheetProps {
  isVisible: boolean;
  title: string;
  initialName?: string;
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
}

/** Keeps the typed name while it is mounted, so that hiding the sheet loses nothing. */
export function GeofenceNameSheet(props: GeofenceNameSheetProps): ReactNode {
  const { initialName = '', onSave, ...sheetProps } = props;
  const { t } = useTranslation('geofences');
  const form = useForm({ resolver: zodResolver(nameSchema), values: { name: initialName } });
  const { submitForm, isPending, error } = useFormMutation(form, ({ name }) => onSave(name));

  return (
    <Sheet {...sheetProps} isDismissible={!isPending}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('name.label')}
        placeholder={t('name.placeholder')}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={error} />
      <SubmitButton label={t('save')} isPending={isPending} onPress={submitForm} />
    </Sheet>
  );
}
