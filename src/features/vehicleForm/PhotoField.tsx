import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import {
  Banner,
  ErrorBanner,
  Icon,
  OptionSheet,
  Text,
  Touchable,
  type SheetOption,
} from '../../components/ui';
import { useServices } from '../../context/services';
import type { PhotoSource } from '../../services/device/types';
import { createStyles, radii, spacing } from '../../theme';
import { VehiclePhoto } from '../vehicles/VehiclePhoto';
import type { PhotoChange } from './useVehicleRequests';

const THUMBNAIL_SIZE = 56;

type PhotoAction = PhotoSource | 'remove';

interface PhotoFieldProps {
  savedPhotoUrl: string | null;
  /** Null keeps the saved photo. */
  change: PhotoChange | null;
  onChange: (change: PhotoChange | null) => void;
}

export function PhotoField({ savedPhotoUrl, change, onChange }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation(['vehicleForm', 'common']);
  const styles = useStyles();
  const { photoPicker, urlOpener } = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selection = useMutation({
    mutationFn: (source: PhotoSource) => photoPicker.pickPhoto(source),
    onSuccess(result) {
      if (result.status === 'picked') onChange(result.photo);
    },
  });

  function renderPhoto(): ReactNode {
    if (change === 'removed') return null;
    if (change) return <Image source={{ uri: change.uri }} style={styles.thumbnail} />;
    return savedPhotoUrl && <VehiclePhoto photoUrl={savedPhotoUrl} style={styles.thumbnail} />;
  }

  function selectAction(action: PhotoAction): void {
    if (action === 'remove') onChange(savedPhotoUrl ? 'removed' : null);
    else selection.mutate(action);
  }

  const photo = renderPhoto();
  const options: SheetOption<PhotoAction>[] = [
    {
      value: 'camera',
      title: t('photo.camera'),
      subtitle: t('photo.cameraHint'),
      icon: 'camera-outline',
    },
    { value: 'library', title: t('photo.library'), icon: 'images-outline' },
  ];
  if (photo) {
    options.push({
      value: 'remove',
      title: t('photo.remove'),
      icon: 'trash-outline',
      tone: 'error',
      titleColor: 'onErrorContainer',
    });
  }

  return (
    <>
      <Touchable
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetVisible(true);
        }}
        style={styles.field}
      >
        {photo ?? (
          <View style={[styles.thumbnail, styles.placeholder]}>
            <Icon name="camera-outline" size={24} color="primary" />
          </View>
        )}
        <View style={styles.text}>
          <Text weight="medium">{t(photo ? 'photo.change' : 'photo.add')}</Text>
          <Text variant="label" color="textSecondary">
            {t('photo.hint')}
          </Text>
        </View>
      </Touchable>
      {selection.data?.status === 'denied' && (
        <Banner
          icon="camera-outline"
          title={t('photo.cameraOff')}
          message={t('photo.cameraOffMessage')}
          action={{ label: t('common:openSettings'), onPress: () => void urlOpener.openSettings() }}
        />
      )}
      <ErrorBanner error={selection.error} />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('photo.title')}
        options={options}
        onSelect={selectAction}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
}));
