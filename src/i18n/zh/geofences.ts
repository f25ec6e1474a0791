import type { geofences as english } from '../en/geofences';
import type { Translation } from '../translation';

export const geofences: Translation<typeof english> = {};
