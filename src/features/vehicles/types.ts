import type { MessageOfType } from '../../context/socket';
import type { Schemas } from '../../services/api/types';

export type VehicleSummary = Schemas['VehicleSummary'];
export type VehicleDetail = Schemas['VehicleDetail'];
export type VehicleState = Schemas['DisplayState'];
export type VehicleType = Schemas['VehicleType'];
export type VehicleStatusUpdate = MessageOfType<'vehicleUpdates'>['updates'][number];
