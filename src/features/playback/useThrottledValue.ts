import { useEffect, useRef, useState } from 'react';

/** Follows `value`, changing at most once per `intervalMs`. */
export function useThrottledValue<Value>(value: Value, intervalMs: number): Value {
  const [throttledValue, setThrottledValue] = useState(value);
  const nextUpdateTime = useRef(0);

  useEffect(() => {
    const timer = setTimeout(
      () => {
        nextUpdateTime.current = performance.now() + intervalMs;
        setThrottledValue(value);
      },
      Math.max(0, nextUpdateTime.current - performance.now()),
    );
    return () => clearTimeout(timer);
  }, [value, intervalMs]);

  return throttledValue;
}
