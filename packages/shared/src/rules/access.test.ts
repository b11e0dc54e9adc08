import { describe, expect, it } from 'vitest';
import { getChapterAccess, ownsProduct, reconcileUnlocks } from '..';

const NOW = { wallMs: 0, monotonicMs: 0, processId: 'p' };
const createEntitlements = (...productIds) => productIds.map((productId) => ({ productId }));
const reconcileStates = (chapterStates, entitlements = []) =>
  reconcileUnlocks({ chapterStates, timers: {} }, entitlements, NOW);

describe('getChapterAccess', () => {
  it.each([
    ['prologue', {}, [], 'unlocked'],
    ['b1', {}, [], 'unlocked'],
    ['b2', {}, [], 'locked'],
    ['b9', {}, ['route_b'], 'unlocked'],
    ['a2', { a2: 'waiting' }, ['route_b'], 'waiting'],
    ['a2', { a2: 'waiting' }, ['all_routes'], 'unlocked'],
    ['a5', { a5: 'read' }, [], 'read'],
    ['a6', { a2: 'waiting', a6: 'waiting' }, [], 'locked'],
  ])('gives %s with %o and %o as %s', (chapterId, states, productIds, expected) => {
    expect(getChapterAccess(chapterId, states, createEntitlements(...productIds))).toBe(expected);
  });
});

it('marks All Routes as owned once the three routes are', () => {
  expect(ownsProduct(createEntitlements('route_a', 'route_b'), 'all_routes')).toBe(false);
  expect(ownsProduct(createEntitlements('route_a', 'route_b', 'route_c'), 'all_routes')).toBe(true);
});

describe('reconcileUnlocks', () => {
  it('starts one timer for each route, on its earliest locked chapter after a read one', () => {
    expect(Object.keys(reconcileStates({ a1: 'read', a5: 'read', c1: 'read' }).timers)).toEqual([
      'a2',
      'c2',
    ]);
  });

  it('writes no paid access into the chapter states', () => {
    expect(reconcileStates({ a1: 'read' }, createEntitlements('route_a'))).toEqual({
      chapterStates: { a1: 'read' },
      timers: {},
    });
  });

  it('does not restart a running timer', () => {
    const { chapterStates, timers } = reconcileStates({ a1: 'read' });
    const running = { chapterStates, timers: { a2: { ...timers.a2, elapsedMs: 5000 } } };
    expect(reconcileUnlocks(running, [], NOW)).toEqual(running);
  });
});
