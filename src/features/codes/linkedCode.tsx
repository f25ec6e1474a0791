import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { useServices } from '../../context/services';
import { useRequiredContext } from '../../context/useRequiredContext';
import { type AccessCode, parseCodeLink } from './codeLinks';

interface LinkedCodeState {
  linkedCode: AccessCode | null;
  clearLinkedCode: () => void;
}

const LinkedCodeContext = createContext<LinkedCodeState | null>(null);

/** Holds the code of the latest deep link, across sign-in and registration, until it is cleared. */
export function LinkedCodeProvider({ children }: PropsWithChildren): ReactNode {
  const { incomingLinks } = useServices();
  const [linkedCode, setLinkedCode] = useState<AccessCode | null>(null);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const accessCode = url && parseCodeLink(url);
      if (accessCode) setLinkedCode(accessCode);
    }
    incomingLinks.getInitialUrl().then(handleUrl, console.warn);
    return incomingLinks.watchUrls(handleUrl);
  }, [incomingLinks]);

  const state = useMemo(
    () => ({ linkedCode, clearLinkedCode: () => setLinkedCode(null) }),
    [linkedCode],
  );
  return <LinkedCodeContext value={state}>{children}</LinkedCodeContext>;
}

export function useLinkedCode(): LinkedCodeState {
  return useRequiredContext(LinkedCodeContext, 'LinkedCodeProvider');
}
