import {
  HEROINE_BY_ROUTE,
  type HeroineKey,
  type RouteId,
  type SceneLight,
} from '@tidelock/story/runtime';
import colors from './colors.json';

export const COLORS = colors;
export type ColorToken = keyof typeof COLORS;

export function addAlpha(token: ColorToken, alpha: number): string {
  return (
    COLORS[token] +
    Math.round(alpha * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export const SHADOWS = {
  card: '0 4px 16px rgba(0, 0, 0, 0.35)',
  dialog: '0 20px 48px rgba(0, 0, 0, 0.55)',
};

export const createHalo = (token: ColorToken) => `0 0 24px ${addAlpha(token, 0.35)}`;

export const DURATIONS_MS = {
  expression: 150,
  fade: 400,
  entrance: 500,
  thread: 600,
  disc: 900,
  gauge: 1200,
};
export const MENU_MAX_WIDTH = 640;
export const GUTTER = 16;

/** The colour laid over a sprite in each light. */
export const SCENE_TINTS: Record<SceneLight, { color: string; opacity: number }> = {
  day: { color: COLORS.sky, opacity: 0 },
  grey: { color: '#39445E', opacity: 0.16 },
  sunset: { color: '#D2503C', opacity: 0.14 },
  lamp: { color: '#8A4318', opacity: 0.12 },
  night: { color: '#101650', opacity: 0.24 },
  dark: { color: '#0C1448', opacity: 0.4 },
  water: { color: '#06345E', opacity: 0.14 },
  alarm: { color: '#7A1020', opacity: 0.24 },
};

/** The prologue, which has no route, takes the primary colour. */
export function getRouteColor(routeId: RouteId | null): HeroineKey | 'coralText' {
  return routeId ? HEROINE_BY_ROUTE[routeId] : 'coralText';
}

export function getSpeakerColor(speakerKey: string | null): ColorToken {
  return Object.values(HEROINE_BY_ROUTE).find((heroineKey) => heroineKey === speakerKey) ?? 'mist';
}
