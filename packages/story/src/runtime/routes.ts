export const ROUTE_IDS = ['A', 'B', 'C'] as const;
export type RouteId = (typeof ROUTE_IDS)[number];

export const HEROINE_BY_ROUTE = { A: 'koharu', B: 'sayo', C: 'noemi' } as const;
export type HeroineKey = (typeof HEROINE_BY_ROUTE)[RouteId];

export const CHAPTER_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9] as const;
export type ChapterId = 'prologue' | `${Lowercase<RouteId>}${(typeof CHAPTER_NUMBERS)[number]}`;

export function listRouteChapterIds(routeId: RouteId): ChapterId[] {
  return CHAPTER_NUMBERS.map((number) => `${routeId.toLowerCase()}${number}` as ChapterId);
}

export const CHAPTER_IDS: ChapterId[] = ['prologue', ...ROUTE_IDS.flatMap(listRouteChapterIds)];

export function isChapterId(value: string): value is ChapterId {
  return (CHAPTER_IDS as string[]).includes(value);
}

export function getRouteId(chapterId: ChapterId): RouteId | null {
  return chapterId === 'prologue' ? null : (chapterId.charAt(0).toUpperCase() as RouteId);
}

/** Returns 0 for the prologue. */
export function getChapterNumber(chapterId: ChapterId): number {
  return chapterId === 'prologue' ? 0 : Number(chapterId.slice(1));
}

export function getFirstChapterId(routeId: RouteId): ChapterId {
  return `${routeId.toLowerCase()}1` as ChapterId;
}

/** Returns null for a route's last chapter, and for the prologue, which has three successors. */
export function getNextChapterId(chapterId: ChapterId): ChapterId | null {
  const routeId = getRouteId(chapterId);
  return routeId && (listRouteChapterIds(routeId)[getChapterNumber(chapterId)] ?? null);
}

export function getPreviousChapterId(chapterId: ChapterId): ChapterId | null {
  const routeId = getRouteId(chapterId);
  return routeId && (listRouteChapterIds(routeId)[getChapterNumber(chapterId) - 2] ?? 'prologue');
}

export function isFreeChapter(chapterId: ChapterId): boolean {
  return getChapterNumber(chapterId) <= 1;
}

export function isFinalChapter(chapterId: ChapterId): boolean {
  return getChapterNumber(chapterId) === CHAPTER_NUMBERS.length;
}
