import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import { i18n } from '../../i18n';
import { formatSpeed, formatVoltage } from '../../lib/formatMeasurement';
import { capitalizeText } from '../../lib/formatText';
import { formatDayAndTime, formatDuration } from '../../lib/formatTime';
import type { AlarmSummary, PartialAlarm } from './types';

const t = i18n.getFixedT(null, 'alarms');

interface AlarmFact {
  label: string;
  value: string;
}

/** Rounds up, so that a speed over the limit never reads as equal to it. */
function formatPeakSpeed(speedKmh: number): string {
  return formatSpeed(Math.ceil(speedKmh));
}

/** Rounds down, so that a voltage under the threshold never reads as equal to it. */
function formatLowestVoltage(volts: number): string {
  return formatVoltage(Math.floor(volts * 10) / 10);
}

/** The time from `start` until the alarm was closed, or until `now` if it is active. */
function formatElapsedTime(alarm: AlarmSummary, start: string, now: number): string {
  return formatDuration(differenceInSeconds(alarm.closedAt ?? now, start));
}

/** `name` is null if the administrator's account was deleted. */
export function formatAdministratorName(name: string | null): string {
  return name ?? t('formerAdministrator');
}

/** The phrase after the plate in a list row: "74 km/h, limit 60" or "back after 12 min". */
export function summarizeAlarm(alarm: AlarmSummary, now: number): string {
  const { type, value, threshold, closeReason } = alarm;
  const duration = formatElapsedTime(alarm, alarm.conditionSince, now);

  if (type === 'overspeed' && value !== null && threshold !== null) {
    return t('summary.overspeed', { speed: formatPeakSpeed(value), limit: threshold });
  }
  if (type === 'lowVoltage' && value !== null) return formatLowestVoltage(value);
  if (closeReason === 'administrator') {
    return t('summary.closedBy', { name: formatAdministratorName(alarm.handledByName) });
  }
  if (closeReason === 'settingsChanged') return t('summary.settingsChanged');
  if (closeReason === 'conditionCleared') return t('summary.backAfter', { duration });
  if (type === 'boundary') return t('summary.outsideFor', { duration });
  if (type === 'offline') return t('summary.silentFor', { duration });
  return t('summary.needsAdministrator');
}

/** The rows of the detail screen that apply to the alarm's type. */
export function listAlarmFacts(alarm: PartialAlarm, now: number): AlarmFact[] {
  const { type, value, threshold, geofence } = alarm;
  const conditionSince = capitalizeText(formatDayAndTime(alarm.conditionSince, now));
  const facts: AlarmFact[] = [{ label: t('facts.location'), value: alarm.address }];

  if (type === 'overspeed' && value !== null && threshold !== null) {
    facts.push(
      { label: t('facts.peakSpeed'), value: formatPeakSpeed(value) },
      { label: t('facts.speedLimit'), value: formatSpeed(threshold) },
    );
  }
  if (type === 'lowVoltage' && value !== null && threshold !== null) {
    facts.push(
      { label: t('facts.lowestVoltage'), value: formatLowestVoltage(value) },
      { label: t('facts.voltageThreshold'), value: formatVoltage(threshold) },
    );
  }
  if (geofence) facts.push({ label: t('facts.geofence'), value: geofence.name });
  if (type === 'boundary') facts.push({ label: t('facts.leftGeofenceAt'), value: conditionSince });
  if (type === 'overtime') facts.push({ label: t('facts.departedAt'), value: conditionSince });
  if (type === 'offline') facts.push({ label: t('facts.silentSince'), value: conditionSince });
  facts.push({
    label: t(alarm.closedAt ? 'facts.duration' : 'facts.activeFor'),
    value: formatElapsedTime(alarm, alarm.startedAt, now),
  });
  return facts;
}
