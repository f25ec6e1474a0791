export const TEMPORARY_API_PORT = 8100;
export const TEMPORARY_APP_PORT = 8181;

const E2E_API_URL = process.env.E2E_API_URL;
const E2E_APP_URL = process.env.E2E_APP_URL;
if (Boolean(E2E_API_URL) !== Boolean(E2E_APP_URL)) {
  throw new Error(`Set both or neither: E2E_API_URL=${E2E_API_URL}, E2E_APP_URL=${E2E_APP_URL}`);
}

/** True if the tests use a running `npm run dev` instead of servers of their own. */
export const USES_RUNNING_SERVERS = Boolean(E2E_API_URL);
export const API_URL = E2E_API_URL || `http://localhost:${TEMPORARY_API_PORT}`;
export const APP_URL = E2E_APP_URL || `http://localhost:${TEMPORARY_APP_PORT}`;

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const PHONE_INSETS = { top: 47, bottom: 34 };
