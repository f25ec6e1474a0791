import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

let queuedIds: string[] = [];
const listeners = new Set<() => void>();

function setQueuedIds(ids: string[]): void {
  queuedIds = ids;
  listeners.forEach((listener) => listener());
}

function subscribeToQueue(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const IsInsideModalContext = createContext(false);

/**
 * Renders the modal in `children` only after those that were mounted before it have unmounted. iOS
 * refuses a second presentation from one view controller, and React Native does not retry it. A
 * modal inside another one is presented by that modal, so it does not wait.
 */
export function QueuedModal({ children }: PropsWithChildren): ReactNode {
  return useContext(IsInsideModalContext) ? children : <QueueEntry>{children}</QueueEntry>;
}

function QueueEntry({ children }: PropsWithChildren): ReactNode {
  const id = useId();
  const isFirst = useSyncExternalStore(subscribeToQueue, () => queuedIds[0] === id);

  useLayoutEffect(() => {
    setQueuedIds([...queuedIds, id]);
    return () => setQueuedIds(queuedIds.filter((queuedId) => queuedId !== id));
  }, [id]);

  return isFirst && <IsInsideModalContext value>{children}</IsInsideModalContext>;
}
