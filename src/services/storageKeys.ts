export const storageKeys = {
  token: 'session.token',
  user: 'session.user',
  revocationQueue: 'session.revocationQueue',
  queryCache: 'queryCache',
} as const;
