import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toCoordinate } from '../../components/map/coordinates';
import { MapButton } from '../../components/map/MapButton';
import { ConfirmationSheet, showErrorToast } from '../../components/ui';
import { useServices } from '../../context/services';
import type { Coordinate } from '../../services/device/map';
import { LOCATION_TIMEOUT_MS } from './useEditorCamera';

type Prompt = 'explanation' | 'blocked' | 'unavailable';

/** Finds the phone's location. It explains the system prompt first, and any failure afterwards. */
export function LocateButton({ onLocate }: { onLocate: (center: Coordinate) => void }): ReactNode {
  const { t } = useTranslation(['geofences', 'common']);
  const { location, urlOpener } = useServices();
  const [prompt, setPrompt] = useState<Prompt | null>(null);

  const { mutate: locatePhone, isPending } = useMutation({
    async mutationFn({ canPrompt }: { canPrompt: boolean }) {
      const permission = await (canPrompt
        ? location.requestPermission()
        : location.getPermission());
      if (permission !== 'granted') {
        if (!canPrompt) setPrompt(permission === 'blocked' ? 'blocked' : 'explanation');
        return;
      }
      const position = await location.getCurrentCoordinates(LOCATION_TIMEOUT_MS);
      if (position) onLocate(toCoordinate(position));
      else setPrompt('unavailable');
    },
    onError: showErrorToast,
  });

  function confirmPrompt(): void {
    setPrompt(null);
    if (prompt === 'blocked') urlOpener.openSettings().catch(showErrorToast);
    else locatePhone({ canPrompt: true });
  }

  return (
    <>
      <MapButton
        icon="locate"
        accessibilityLabel={t('location.action')}
        isActive
        isDisabled={isPending}
        onPress={() => locatePhone({ canPrompt: false })}
      />
      {prompt && (
        <ConfirmationSheet
          isVisible
          title={t(`location.${prompt}.title`)}
          message={t(`location.${prompt}.message`)}
          confirmLabel={t(`location.${prompt}.confirm`)}
          cancelLabel={t('common:notNow')}
          onConfirm={confirmPrompt}
          onClose={() => setPrompt(null)}
        />
      )}
    </>
  );
}
