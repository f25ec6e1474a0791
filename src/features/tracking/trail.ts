import type { Schemas } from '../../services/api/types';

export type Position = Schemas['PositionSchema'];

export function isLater(position: Position, other: Position | null | undefined): boolean {
  return !other || Date.parse(position.ts) > Date.parse(other.ts);
}

/** Extends `trail` with the positions that are newer than its end, so it stays ordered and unique. */
export function extendTrail(trail: Position[], positions: (Position | null)[]): Position[] {
  const extendedTrail = [...trail];
  for (const position of positions) {
    if (position && isLater(position, extendedTrail.at(-1))) extendedTrail.push(position);
  }
  return extendedTrail;
}
