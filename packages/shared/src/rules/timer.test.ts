import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  applySyncRequest,
  createSyncReply,
  createSyncRequest,
  EMPTY_READING_DATA,
  EMPTY_SYNC_DOCUMENT,
  getRemainingMs,
  reconcileUnlocks,
  startTimer,
  tickTimer,
} from '..';

const HOUR_MS = 3_600_000;
const START = { wallMs: Date.UTC(2030, 6, 1), monotonicMs: 0, processId: 'p' };

/** Returns the remaining hours after each event. */
function simulateEvents(events) {
  let now = START;
  let timer = startTimer('a2', now);
  return events.map(([kind, hours]) => {
    const wallMs = now.wallMs + hours * HOUR_MS;
    now = {
      open: { ...now, wallMs, monotonicMs: now.monotonicMs + hours * HOUR_MS },
      asleep: { ...now, wallMs },
      clock: { ...now, wallMs },
      closed: { wallMs, monotonicMs: 0, processId: `${now.processId}+` },
    }[kind];
    timer = tickTimer(timer, now, kind === 'open' || kind === 'clock');
    return getRemainingMs(timer) / HOUR_MS;
  });
}

it.each([
  [
    'open 1, asleep 8',
    [
      ['open', 1],
      ['asleep', 8],
    ],
    11,
  ],
  ['closed 20', [['closed', 20]], 0],
  [
    'open 2, clock -5, open 1',
    [
      ['open', 2],
      ['clock', -5],
      ['open', 1],
    ],
    17,
  ],
  [
    'the same, then clock +5 while closed',
    [
      ['open', 2],
      ['clock', -5],
      ['open', 1],
      ['closed', 5],
    ],
    17,
  ],
  [
    'open 1, clock +20 in the foreground',
    [
      ['open', 1],
      ['clock', 20],
    ],
    19,
  ],
  [
    'open 1, phone off 6',
    [
      ['open', 1],
      ['closed', 6],
    ],
    13,
  ],
  [
    'clock back a year, closed 8',
    [
      ['clock', -365 * 24],
      ['closed', 8],
    ],
    12,
  ],
])('counts %s', (_name, events, expectedHours) => {
  expect(simulateEvents(events).at(-1)).toBe(expectedHours);
});

it('gives a second device with a fast clock the elapsed time of the first', () => {
  const chapterStates = { a1: 'read', a2: 'waiting' };
  const data = {
    ...EMPTY_READING_DATA,
    progress: { ...EMPTY_READING_DATA.progress, chapterStates },
  };
  const document = applySyncRequest(
    EMPTY_SYNC_DOCUMENT,
    createSyncRequest(data, { a2: startTimer('a2', START) }, {}),
    START.wallMs,
  );
  const { timerElapsedMs } = createSyncReply(document, START.wallMs + 6 * HOUR_MS);
  const { timers } = reconcileUnlocks(
    { chapterStates, timers: {} },
    [],
    { ...START, wallMs: START.wallMs + 9 * HOUR_MS },
    timerElapsedMs,
  );
  expect(getRemainingMs(timers.a2)).toBe(14 * HOUR_MS);
});

it('never lets the remaining time grow', () => {
  const event = fc.oneof(
    fc.tuple(fc.constant('open'), fc.nat(5)),
    fc.tuple(fc.constantFrom('asleep', 'clock', 'closed'), fc.integer({ min: -60, max: 12 })),
  );
  const property = fc.property(fc.array(event, { maxLength: 20 }), (events) => {
    const remaining = [20, ...simulateEvents(events)];
    expect(remaining).toEqual(remaining.toSorted((a, b) => b - a));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
