import type { CodeKind } from '../../lib/routes';
import type { AccessCode } from './codeLinks';

export interface CodeInputProps {
  /** The expected kind. A scanned or pasted link can be of the other kind. */
  kind: CodeKind;
  /** Where the user gets the code. */
  instruction: string;
  isPending: boolean;
  /** The failure of the last submitted code. */
  error: Error | null;
  onSubmit: (accessCode: AccessCode) => void;
  /** Must clear `error`. */
  onReset: () => void;
}
