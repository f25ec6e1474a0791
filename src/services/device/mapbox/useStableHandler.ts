import { useCallback, useEffect, useRef } from 'react';

/** Returns a function of constant identity that calls the latest `handler`. */
export function useStableHandler<Event>(handler: (event: Event) => void): (event: Event) => void {
  const latestHandler = useRef(handler);
  useEffect(() => {
    latestHandler.current = handler;
  });
  return useCallback((event: Event) => latestHandler.current(event), []);
}
