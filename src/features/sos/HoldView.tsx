import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ConfirmationSheet, Panel, Rings, Text } from '../../components/ui';
import { spacing } from '../../theme';
import { EmergencyButton } from './EmergencyButton';
import { HoldButton } from './HoldButton';
import { useAssignedVehicle } from './queries';
import { ReadinessCard } from './ReadinessCard';
import { SosLayout } from './SosLayout';
import { useSosQueue } from './SosQueueContext';

const RING_DIAMETERS = [290, 390, 490];
/** A shorter window gets a smaller button, which keeps the location and vehicle in view. */
const MIN_REGULAR_WINDOW_HEIGHT = 760;

/** Starts a call. It depends on no request, so it works while offline or loading. */
export function HoldView({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation('sos');
  const { queue } = useSosQueue();
  const vehicle = useAssignedVehicle();
  const isShortWindow = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  const [isHolding, setIsHolding] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  const panel = (
    <Panel style={[styles.panel, isShortWindow && styles.shortPanel]}>
      <View>
        <Text role="heading" variant="title" color="inverseText">
          {t('title')}
        </Text>
        <Text variant="label" color="inverseTextSecondary">
          {t('subtitle')}
        </Text>
      </View>
      <View style={styles.buttonArea}>
        <Rings diameters={RING_DIAMETERS} />
        <HoldButton
          isHolding={isHolding}
          isSmall={isShortWindow}
          onHoldChange={setIsHolding}
          onComplete={() => setIsConfirming(true)}
        />
      </View>
      <Text color="inverseTextSecondary" align="center">
        {t('button.instruction')}
      </Text>
    </Panel>
  );

  return (
    <SosLayout panel={panel} footer={<EmergencyButton />} isScrollEnabled={!isHolding}>
      {children}
      <ReadinessCard />
      <ConfirmationSheet
        isVisible={isConfirming}
        isDestructive
        title={t('confirmation.title')}
        message={t('confirmation.message')}
        confirmLabel={t('confirmation.confirm')}
        onConfirm={() => void queue.enqueueCall(vehicle?.id)}
        onClose={() => setIsConfirming(false)}
      />
    </SosLayout>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, paddingBottom: spacing.xxxl },
  shortPanel: { gap: spacing.xs, paddingBottom: spacing.lg },
  buttonArea: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
});
