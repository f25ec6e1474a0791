import { buildDriver, buildUnassignedDriver } from '../../../../test/factories/drivers';
import { filterDrivers } from '../filterDrivers';

const driver = buildDriver({ name: 'José Ortega' });
const drivers = [driver, buildUnassignedDriver()];

it.each(['jose', ' ORTEGA ', '(312) 555-0102', 'sw 48'])('matches query="%s"', (query) => {
  expect(filterDrivers(drivers, query)).toEqual([driver]);
});

it('returns every driver for a blank query', () => {
  expect(filterDrivers(drivers, '  ')).toEqual(drivers);
});
