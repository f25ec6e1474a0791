import { buildPlateKey } from '../vehicles/plates';

/**
 * Splits `plate` around the part that `plateKey` matches, including any separators inside that
 * part: "SW-4821" and "W48" give "S", "W-48" and "21".
 */
export function splitPlate(
  plate: string,
  plateKey: string,
): [before: string, match: string, after: string] {
  const keyStart = buildPlateKey(plate).indexOf(plateKey);
  // The index in `plate` of each character of its key.
  const plateIndexes = plate
    .split('')
    .flatMap((character, index) => (buildPlateKey(character) ? index : []));
  const start = plateIndexes[keyStart];
  const last = plateIndexes[keyStart + plateKey.length - 1];
  if (start === undefined || last === undefined) return [plate, '', ''];
  return [plate.slice(0, start), plate.slice(start, last + 1), plate.slice(last + 1)];
}
