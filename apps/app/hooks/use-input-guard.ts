import { useEffect, useState } from 'react';

/** Returns false for the first `delayMs` after mount, while a tap is probably meant for what came before. */
export function useInputGuard(delayMs: number): boolean {
  const [acceptsInput, setAcceptsInput] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setAcceptsInput(true), delayMs);
    return () => clearTimeout(timeout);
  }, [delayMs]);
  return acceptsInput;
}
