import type { CodeKind } from '../../lib/routes';
import { buildPlateKey } from '../vehicles/plates';

export const CODE_LENGTH = 8;

export interface AccessCode {
  kind: CodeKind;
  code: string;
}

const LINK_HOSTS: Record<CodeKind, string> = { share: 'join', driver: 'drive' };
const LINK_PATTERN = new RegExp(`sweepline://(join|drive)/([a-z0-9]{${CODE_LENGTH}})\\b`, 'i');

export function buildCodeLink({ kind, code }: AccessCode): string {
  return `sweepline://${LINK_HOSTS[kind]}/${code}`;
}

/** Returns the code of the first Sweepline link in `text`, or null if there is none. */
export function parseCodeLink(text: string): AccessCode | null {
  const [, host, code] = LINK_PATTERN.exec(text) ?? [];
  if (!host || !code) return null;
  const kind = host.toLowerCase() === LINK_HOSTS.share ? 'share' : 'driver';
  return { kind, code: code.toUpperCase() };
}

/** Accepts a pasted link, or a code of `kind` in any case and width and with any separators. */
export function parseTypedCode(text: string, kind: CodeKind): AccessCode | null {
  const code = buildPlateKey(text);
  return parseCodeLink(text) ?? (code.length === CODE_LENGTH ? { kind, code } : null);
}

/** "K7QM 4XPD". */
export function formatCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}
