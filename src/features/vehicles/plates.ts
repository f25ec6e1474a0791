/** Returns the form of `plate` that search uses: its letters and digits, in upper case. */
export function buildPlateKey(plate: string): string {
  return plate
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
