import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow, Row, RowGroup, SectionHeader } from '../../components/ui';
import { formatVoltage } from '../../lib/formatMeasurement';
import { capitalizeText, joinDetails } from '../../lib/formatText';
import { formatDay, formatDayAndTime } from '../../lib/formatTime';
import type { Schemas } from '../../services/api/types';
import type { ColorName } from '../../theme';
import type { VehicleDetail } from '../vehicles/types';

const statusColors: Record<Schemas['TerminalStatus'], ColorName> = {
  online: 'onSuccessContainer',
  offline: 'onWarningContainer',
  removed: 'onErrorContainer',
};

interface TerminalSectionProps {
  vehicle: VehicleDetail;
  serverTime: number;
}

export function TerminalSection({ vehicle, serverTime }: TerminalSectionProps): ReactNode {
  const { t } = useTranslation(['vehicles', 'common']);
  const { terminal, lastSeenAt, batteryVolts } = vehicle;

  return (
    <>
      <SectionHeader title={t('file.terminal')} />
      {terminal ? (
        <RowGroup>
          <DetailRow label={t('file.terminalId')} value={terminal.id} />
          <DetailRow
            label={t('file.terminalStatus')}
            value={t(`file.terminalStatuses.${terminal.status}`)}
            valueColor={statusColors[terminal.status]}
          />
          <DetailRow
            label={t('file.lastSeen')}
            value={
              lastSeenAt
                ? capitalizeText(formatDayAndTime(lastSeenAt, serverTime))
                : t('common:none')
            }
          />
          <DetailRow
            label={t('file.battery')}
            value={joinDetails(
              batteryVolts !== null && formatVoltage(batteryVolts),
              t('file.systemVolts', { volts: vehicle.systemVolts }),
            )}
          />
          {vehicle.canEdit && (
            <DetailRow label={t('file.simNumber')} value={terminal.simNumber ?? t('common:none')} />
          )}
          <DetailRow
            label={t('file.installed')}
            value={capitalizeText(formatDay(terminal.installedAt, serverTime))}
          />
        </RowGroup>
      ) : (
        <RowGroup>
          <Row
            icon="hardware-chip-outline"
            tone="neutral"
            title={t('noTerminal')}
            subtitle={t('file.noTerminalMessage')}
          />
        </RowGroup>
      )}
    </>
  );
}
