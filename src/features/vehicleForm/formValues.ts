import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { i18n } from '../../i18n';
import { countCharacters } from '../../lib/formatText';
import { normalizeTypedText } from '../../lib/typedText';
import constraints from '../../services/api/constraints.json';
import type { Schemas } from '../../services/api/types';
import type { VehicleDetail, VehicleType } from '../vehicles/types';

const limits = constraints.VehicleCreate;
const t = i18n.getFixedT(null, 'vehicleForm');

/** Converts full-width characters and collapses spaces, as the server does before it validates. */
function normalizeInput(text: string): string {
  return normalizeTypedText(text).replace(/\s+/g, ' ');
}

function isInRange(value: number, minimum: number, maximum: number): boolean {
  return value >= minimum && value <= maximum;
}

function buildOptionalTextSchema({ maxLength }: { maxLength: number }): z.ZodString {
  return z
    .string()
    .overwrite(normalizeInput)
    .max(maxLength, { error: () => i18n.t('tooLong', { maxLength }) });
}

export const speedLimitSchema = z
  .string()
  .transform((text) => Number(normalizeInput(text)))
  .refine(
    (speed) =>
      Number.isInteger(speed) &&
      isInRange(speed, limits.speedLimitKmh.minimum, limits.speedLimitKmh.maximum),
    { error: () => t('speedLimit.range', limits.speedLimitKmh) },
  );

const fieldsSchema = z.object({
  plate: z
    .string()
    .overwrite(normalizeInput)
    .toUpperCase()
    .refine(
      (plate) => isInRange(countCharacters(plate), limits.plate.minLength, limits.plate.maxLength),
      { error: () => t('plate.length', limits.plate) },
    ),
  type: z.custom<VehicleType>(),
  terminalId: buildOptionalTextSchema(limits.terminalId),
  simNumber: buildOptionalTextSchema(limits.simNumber),
  installedAt: z.string().nullable(),
  systemVolts: z.custom<VehicleDetail['systemVolts']>(),
  driverId: z.string().nullable(),
  geofenceId: z.string().nullable(),
  speedLimitKmh: speedLimitSchema,
  depotLat: z
    .number()
    .nullable()
    .pipe(z.number({ error: () => t('depot.required') })),
  depotLng: z.number().nullable().pipe(z.number()),
});

export type VehicleFormInput = z.input<typeof fieldsSchema>;
export type VehicleFormOutput = z.output<typeof fieldsSchema>;

export interface VehicleFieldProps {
  control: Control<VehicleFormInput, unknown, VehicleFormOutput>;
  /** The saved vehicle; undefined while the form creates one. */
  vehicle?: VehicleDetail;
}

/** The terminal ID is required, except for a saved vehicle whose terminal was detached. */
export function buildFormSchema(vehicle: VehicleDetail | undefined): typeof fieldsSchema {
  if (vehicle && !vehicle.hasTerminal) return fieldsSchema;
  return fieldsSchema.extend({
    terminalId: fieldsSchema.shape.terminalId.min(1, { error: () => t('terminal.idRequired') }),
  });
}

export function buildFormInput(vehicle: VehicleDetail | undefined): VehicleFormInput {
  return {
    plate: vehicle?.plate ?? '',
    type: vehicle?.type ?? 'sweeper',
    terminalId: vehicle?.terminalId ?? '',
    simNumber: vehicle?.terminal?.simNumber ?? '',
    installedAt: vehicle?.terminal?.installedAt ?? null,
    systemVolts: vehicle?.systemVolts ?? 12,
    driverId: vehicle?.driverId ?? null,
    geofenceId: vehicle?.geofenceId ?? null,
    speedLimitKmh: String(vehicle?.speedLimitKmh ?? 60),
    depotLat: vehicle?.depotLat ?? null,
    depotLng: vehicle?.depotLng ?? null,
  };
}

/** Omits an empty SIM number, so that a terminal from another vehicle keeps the one that it has. */
export function buildCreateBody(values: VehicleFormOutput): Schemas['VehicleCreate'] {
  return { ...values, simNumber: values.simNumber || undefined };
}

/** Includes only the changed fields, so that a colleague's concurrent edit is not reverted. */
export function buildUpdateBody(
  values: VehicleFormOutput,
  vehicle: VehicleDetail,
): Schemas['VehicleUpdate'] {
  const savedValues = { ...buildFormInput(vehicle), speedLimitKmh: vehicle.speedLimitKmh };
  const changes: Partial<VehicleFormOutput> = Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => value !== savedValues[name as keyof typeof values],
    ),
  );
  const { terminalId, simNumber, installedAt } = values;
  if (!terminalId) return { ...changes, simNumber: undefined, installedAt: undefined };
  if (changes.terminalId) return { ...changes, simNumber: simNumber || undefined, installedAt };
  return changes.simNumber === '' ? { ...changes, simNumber: null } : changes;
}
