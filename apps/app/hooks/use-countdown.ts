import type { ChapterId } from '@tidelock/story/runtime';
import { useEffect, useState } from 'react';
import { formatCountdown } from '../locales/formats';
import { readRemainingMs, updateUnlocks } from '../store/profile/unlock-thunks';
import { useAppDispatch } from './use-store';

const REFRESH_MS = 250;

/** Returns a waiting chapter's remaining time as `HH:MM:SS`, and opens the chapter at zero. */
export function useCountdown(chapterId: ChapterId): string {
  const dispatch = useAppDispatch();
  const [countdown, setCountdown] = useState(() =>
    formatCountdown(dispatch(readRemainingMs(chapterId))),
  );
  useEffect(() => {
    const interval = setInterval(() => {
      const remainingMs = dispatch(readRemainingMs(chapterId));
      setCountdown(formatCountdown(remainingMs));
      if (remainingMs === 0) dispatch(updateUnlocks());
    }, REFRESH_MS);
    return () => clearInterval(interval);
  }, [chapterId, dispatch]);
  return countdown;
}
