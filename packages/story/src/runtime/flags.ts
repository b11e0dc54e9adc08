import { ROUTE_IDS, type RouteId } from './routes';

/** An absent flag has the value 0. */
export type Flags = Record<string, number>;
export type SynchroDepth = 1 | 2 | 3;

export const MAX_AFFINITY = 100;
export const SHELF_AFFINITY = 40;
export const TRENCH_AFFINITY = 70;
export const FIRST_ENDING_AFFINITY = 60;

/** Added to affinity when a Synchro scene starts; dropped at the chapter's end. */
export const SYNCHRO_BONUS_FLAG = 'synchroBonus';
/** Read-only: the depth of the current Synchro scene. */
export const DEPTH_FLAG = 'synchroDepth';
/** Pseudo-secret that is known once every real secret is. */
export const NIGHT_SECRET_ID = 'night';

export interface Condition {
  /** Each flag must be at least its value. */
  requiredFlags: Flags;
  /** Each flag must be below its value. */
  belowFlags?: Flags;
}

export const getAffinityFlag = (routeId: RouteId) => `affinity${routeId}`;
export const getKeelFlag = (routeId: RouteId) => `keel${routeId}`;
export const getSecretFlag = (secretId: string) => `secret_${secretId}`;
export const isAffinityFlag = (name: string) => /^affinity[ABC]$/.test(name);

export function getAffinity(flags: Flags, routeId: RouteId | null): number {
  return routeId ? (flags[getAffinityFlag(routeId)] ?? 0) : 0;
}

/** The value that decides a Synchro scene's depth. */
export function getAffinityWithBonus(flags: Flags, routeId: RouteId | null): number {
  return getAffinity(flags, routeId) + (flags[SYNCHRO_BONUS_FLAG] ?? 0);
}

/** Returns the route picked at the prologue's last choice. */
export function getChosenRouteId(flags: Flags): RouteId | null {
  return ROUTE_IDS.find((routeId) => flags[getKeelFlag(routeId)]) ?? null;
}

export function applyFlagDelta(flags: Flags, delta: Flags): Flags {
  const result = { ...flags };
  for (const [name, amount] of Object.entries(delta)) {
    const value = (result[name] ?? 0) + amount;
    result[name] = isAffinityFlag(name) ? Math.min(MAX_AFFINITY, Math.max(0, value)) : value;
  }
  return result;
}

export function getSynchroDepth(affinity: number): SynchroDepth {
  if (affinity >= TRENCH_AFFINITY) return 3;
  return affinity >= SHELF_AFFINITY ? 2 : 1;
}

export function meetsCondition({ requiredFlags, belowFlags = {} }: Condition, flags: Flags) {
  return (
    Object.entries(requiredFlags).every(([name, minimum]) => (flags[name] ?? 0) >= minimum) &&
    Object.entries(belowFlags).every(([name, limit]) => (flags[name] ?? 0) < limit)
  );
}

export function listConditionFlags({ requiredFlags, belowFlags = {} }: Condition): string[] {
  return [...Object.keys(requiredFlags), ...Object.keys(belowFlags)];
}
