import type { vehicleForm as english } from '../en/vehicleForm';
import type { Translation } from '../translation';

export const vehicleForm: Translation<typeof english> = {};
