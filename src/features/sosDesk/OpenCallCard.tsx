import { useNavigation } from '@react-navigation/native';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toCoordinate } from '../../components/map/coordinates';
import { LocationMap } from '../../components/map/LocationMap';
import { Button, ButtonRow, Card, Text } from '../../components/ui';
import { usePhoneCall } from '../../components/usePhoneCall';
import { joinDetails, preventWrapping } from '../../lib/formatText';
import { formatAge, formatDuration } from '../../lib/formatTime';
import { useServerTime } from '../../lib/serverClock';
import { createStyles, spacing } from '../../theme';
import { formatCallTime } from '../sos/formatCallTime';
import type { SosCall } from '../sos/types';
import { NavigateButton } from '../tracking/NavigateButton';
import { CallerSummary } from './CallerSummary';
import { CallStateBar } from './CallStateBar';

export const MAP_HEIGHT = 140;
const MIN_REPORTED_DELAY_SECONDS = 60;

interface OpenCallCardProps {
  call: SosCall;
  /** The button that moves the call to its next state. */
  action: ReactNode;
}

export function OpenCallCard({ call, action }: OpenCallCardProps): ReactNode {
  const { t } = useTranslation('sosDesk');
  const styles = useStyles();
  const callPhone = usePhoneCall();
  const now = useServerTime(1000);
  const { driverName, driverPhone, position } = call;
  const positionDetail = position
    ? joinDetails(t(`sources.${position.source}`), formatAge(differenceInSeconds(now, position.ts)))
    : t('noPositionDetail');
  const delaySeconds = differenceInSeconds(call.createdAt, call.triggeredAt);

  return (
    <Card isPadded={false} style={call.state === 'sent' && styles.waitingCard}>
      <CallStateBar call={call} now={now} />
      {position && (
        <LocationMap
          coordinate={toCoordinate(position)}
          image="sos"
          height={MAP_HEIGHT}
          accessibilityLabel={t('mapLabel', { name: driverName })}
        />
      )}
      <View style={styles.body}>
        <CallerSummary call={call} detail={positionDetail} />
        {delaySeconds >= MIN_REPORTED_DELAY_SECONDS && (
          <Text variant="label" weight="medium" color="onWarningContainer">
            {t('delayed', {
              time: formatCallTime(call.triggeredAt),
              duration: preventWrapping(formatDuration(delaySeconds)),
            })}
          </Text>
        )}
        <View style={styles.buttons}>
          <ButtonRow>
            <Button
              variant="secondary"
              icon="call"
              label={t(driverPhone ? 'callBack' : 'noPhone')}
              isDisabled={!driverPhone}
              onPress={() => driverPhone && callPhone(driverPhone)}
            />
            {action}
          </ButtonRow>
          <LocationButtons call={call} />
        </View>
      </View>
    </Card>
  );
}

function LocationButtons({ call }: { call: SosCall }): ReactNode {
  const { t } = useTranslation('sosDesk');
  const navigation = useNavigation();
  const { driverName, position, vehicleId } = call;
  if (!vehicleId && !position) return null;

  return (
    <ButtonRow>
      {vehicleId && (
        <Button
          variant="secondary"
          icon="locate"
          label={t('track')}
          onPress={() => navigation.navigate('Tracking', { vehicleId })}
        />
      )}
      {position && (
        <NavigateButton
          variant="secondary"
          label={t('navigate')}
          plate={call.plate ?? driverName}
          position={position}
        />
      )}
    </ButtonRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  waitingCard: { borderColor: colors.error },
  body: { gap: spacing.md, padding: spacing.card },
  buttons: { gap: spacing.sm },
}));
