export const vehicleForm = {} as const;
