import { buildPastTimestamp, NOW } from '../../../../test/clock';
import { buildAlarm } from '../../../../test/factories/alarms';
import { listAlarmFacts, summarizeAlarm } from '../describeAlarm';
import type { AlarmDetail } from '../types';

const now = Date.parse(NOW);
const closed = { state: 'closed', closedAt: buildPastTimestamp(60) } as const;

it.each<[string, Partial<AlarmDetail>]>([
  ['74 km/h, limit 60', { type: 'overspeed', value: 74 }],
  ['61 km/h, limit 60', { type: 'overspeed', value: 60.2 }],
  ['11.4 V', { type: 'lowVoltage', value: 11.49 }],
  ['silent for 1 h 29 min', { type: 'offline', conditionSince: buildPastTimestamp(5340) }],
  ['outside for 2 min', { type: 'boundary' }],
  ['back after 1 min', { type: 'boundary', ...closed, closeReason: 'conditionCleared' }],
  ['vehicle settings changed', { type: 'boundary', ...closed, closeReason: 'settingsChanged' }],
  ['needs an administrator', { type: 'tamper' }],
  [
    'closed by Dana Reyes',
    { type: 'overtime', ...closed, closeReason: 'administrator', handledByName: 'Dana Reyes' },
  ],
  ['closed by a former administrator', { type: 'tamper', ...closed, closeReason: 'administrator' }],
])('summarizes an alarm as "%s"', (expectedSummary, overrides) => {
  expect(summarizeAlarm(buildAlarm(overrides), now)).toBe(expectedSummary);
});

it('measures the duration of a closed alarm until closedAt', () => {
  const alarm = buildAlarm({ ...closed, startedAt: buildPastTimestamp(360) });

  expect(listAlarmFacts(alarm, now)).toContainEqual({ label: 'Lasted', value: '5 min' });
});
