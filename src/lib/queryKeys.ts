/**
 * Registry of query keys.
 *
 * - The first element is the server's topic: a `changed` socket message refetches its queries.
 * - A query about one vehicle has the vehicle ID as an element of its own, which is how it is
 *   found and cleared when the user loses access to that vehicle.
 */
export const queryKeys = {
  me: ['account'],
  vehicles: {
    all: ['vehicles'],
    /** Prefix of the queries that hold `VehicleSummary[]`, which socket updates keep current. */
    lists: ['vehicles', 'list'],
    fleet: ['vehicles', 'list', 'fleet'],
    search: (plate: string) => ['vehicles', 'list', 'search', plate],
    details: ['vehicles', 'detail'],
    detail: (vehicleId: string) => ['vehicles', 'detail', vehicleId],
  },
  tracking: (vehicleId: string) => ['tracking', vehicleId],
  playback: (vehicleId: string, start: string, end: string) => ['playback', vehicleId, start, end],
  alarms: {
    all: ['alarms'],
    lists: ['alarms', 'list'],
    list: (vehicleId: string | undefined, filters: object) => [
      'alarms',
      'list',
      vehicleId ?? null,
      filters,
    ],
    counts: (vehicleId?: string, type?: string) => [
      'alarms',
      'counts',
      vehicleId ?? null,
      type ?? null,
    ],
    detail: (alarmId: string) => ['alarms', 'detail', alarmId],
    unreadCount: ['alarms', 'unreadCount'],
  },
  sos: {
    all: ['sosCalls'],
    latest: ['sosCalls', 'latest'],
    open: ['sosCalls', 'open'],
    resolved: ['sosCalls', 'resolved'],
    reachability: ['sosCalls', 'reachability'],
  },
  notices: {
    all: ['notices'],
    list: ['notices', 'list'],
    detail: (noticeId: string) => ['notices', 'detail', noticeId],
    unreadCount: ['notices', 'unreadCount'],
  },
  share: (vehicleId: string) => ['sharing', vehicleId],
  hasPhoneLocation: ['hasPhoneLocation'],
  drivers: ['drivers'],
  geofences: ['geofences'],
  companies: ['companies'],
  noticeReach: (companyId: string | null) => ['noticeReach', companyId],
  address: (lat: number, lng: number) => ['address', lat, lng],
} as const;
