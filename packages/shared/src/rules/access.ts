import {
  getRouteId,
  isFreeChapter,
  listRouteChapterIds,
  ROUTE_IDS,
  type ChapterId,
  type RouteId,
} from '@tidelock/story/runtime';
import { PRODUCT_BY_ROUTE, type Entitlement, type ProductId } from '../records/entitlement';
import type { ChapterState, ChapterStates } from '../records/progress';

export function ownsProduct(entitlements: readonly Entitlement[], productId: ProductId): boolean {
  const hasBought = (id: ProductId) =>
    entitlements.some((entitlement) => entitlement.productId === id);
  if (hasBought('all_routes')) return true;
  return productId === 'all_routes'
    ? ROUTE_IDS.every((routeId) => hasBought(PRODUCT_BY_ROUTE[routeId]))
    : hasBought(productId);
}

/** The one access check, for Load, Continue, the map and jumps. */
export function getChapterAccess(
  chapterId: ChapterId,
  chapterStates: ChapterStates,
  entitlements: readonly Entitlement[],
): ChapterState {
  const state = chapterStates[chapterId] ?? 'locked';
  const routeId = getRouteId(chapterId);
  if (state === 'read') return state;
  if (!routeId || isFreeChapter(chapterId) || ownsProduct(entitlements, PRODUCT_BY_ROUTE[routeId]))
    return 'unlocked';
  // A merge can leave two chapters of a route marked waiting. Only the earlier one counts.
  return state === 'waiting' && findWaitingChapterId(routeId, chapterStates) !== chapterId
    ? 'locked'
    : state;
}

export function findWaitingChapterId(
  routeId: RouteId,
  chapterStates: ChapterStates,
): ChapterId | undefined {
  return listRouteChapterIds(routeId).find((id) => chapterStates[id] === 'waiting');
}

export function isReadable(access: ChapterState): boolean {
  return access === 'unlocked' || access === 'read';
}
