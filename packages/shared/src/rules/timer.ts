import { CHAPTER_IDS, type ChapterId } from '@tidelock/story/runtime';
import { z } from 'zod';
import { timestampSchema } from '../records/fields';

export const UNLOCK_DURATION_SEC = 72_000;
const LARGE_DEBT_MS = 24 * 3_600_000;

const clockSampleSchema = z.object({
  wallMs: z.number(),
  /** Stops while the device sleeps. Comparable only within one `processId`. */
  monotonicMs: z.number(),
  processId: z.string(),
});
export type ClockSample = z.infer<typeof clockSampleSchema>;

export const unlockTimerSchema = z.object({
  chapterId: z.enum(CHAPTER_IDS),
  startedAt: timestampSchema,
  durationSec: z.int().min(0).max(UNLOCK_DURATION_SEC),
  monotonicStart: z.number(),
  elapsedMs: z.number().min(0),
  /** How far the wall clock has been set back. Forward jumps repay this before they count. */
  debtMs: z.number().min(0),
  lastSample: clockSampleSchema,
});
export type UnlockTimer = z.infer<typeof unlockTimerSchema>;

export function startTimer(chapterId: ChapterId, now: ClockSample): UnlockTimer {
  return {
    chapterId,
    startedAt: new Date(now.wallMs).toISOString(),
    durationSec: UNLOCK_DURATION_SEC,
    monotonicStart: now.monotonicMs,
    elapsedMs: 0,
    debtMs: 0,
    lastSample: now,
  };
}

/**
 * Advances `timer` to `now`. Wall time beyond monotonic time counts as sleep, unless the app
 * `stayedInForeground` since the last sample, in which case the clock was moved.
 */
export function tickTimer(
  timer: UnlockTimer,
  now: ClockSample,
  stayedInForeground: boolean,
): UnlockTimer {
  const { lastSample, debtMs } = timer;
  const isSameProcess = now.processId === lastSample.processId;
  const monotonicMs = isSameProcess ? Math.max(0, now.monotonicMs - lastSample.monotonicMs) : 0;
  const gapMs = now.wallMs - lastSample.wallMs - monotonicMs;

  // A large debt usually means that a wrong date was corrected. Repaying it would freeze the timer.
  const skipsRepayment = gapMs >= 0 && debtMs > LARGE_DEBT_MS && gapMs < debtMs / 2;
  // A negative gap is a negative repayment: it adds to the debt.
  const repaidMs = skipsRepayment ? 0 : Math.min(debtMs, gapMs);
  const sleptMs = isSameProcess && stayedInForeground ? 0 : gapMs - repaidMs;

  return {
    ...timer,
    elapsedMs: Math.min(timer.durationSec * 1000, timer.elapsedMs + monotonicMs + sleptMs),
    debtMs: debtMs - repaidMs,
    lastSample: now,
  };
}

export function getRemainingMs(timer: UnlockTimer): number {
  return Math.max(0, timer.durationSec * 1000 - timer.elapsedMs);
}
