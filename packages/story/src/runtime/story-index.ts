import type { SerialRange } from './line-ids';
import type { ChapterId, HeroineKey, RouteId } from './routes';

export const SCENE_LIGHTS = [
  'day',
  'grey',
  'sunset',
  'lamp',
  'night',
  'dark',
  'water',
  'alarm',
] as const;
export type SceneLight = (typeof SCENE_LIGHTS)[number];

export interface FarSideEntry {
  secretId: string;
  kind: 'passage' | 'echo' | 'option';
  /** The entry counts as read once this line is: the block's last line, or the option itself. */
  serial: number;
}

export interface ChapterSummary {
  id: ChapterId;
  routeId: RouteId | null;
  index: number;
  titleKey: string;
  recapKey: string;
  freeFirst: boolean;
  scriptFile: string;
  /** The background that the most lines use. */
  cover: string | null;
  /** Text lines outside far-side blocks. */
  textSerials: SerialRange[];
  /** Options that need no secret. */
  optionSerials: number[];
  /** The first line of each Synchro depth; empty without a Synchro scene. */
  depthSerials: number[];
  farSideEntries: FarSideEntry[];
}

export interface RouteSummary {
  id: RouteId;
  heroineKey: HeroineKey;
  chapterIds: ChapterId[];
  endingIds: string[];
}

export interface SecretSummary {
  id: string;
  icon: string;
  hiddenIn: ChapterId;
  revealedIn: ChapterId;
  nearSerial: number;
  revealSerial: number;
  /** The background of the hiding scene. */
  background: string | null;
}

export interface EndingSummary {
  id: string;
  routeId: RouteId;
  syncRate: number;
}

export interface PictureSummary {
  id: string;
  chapterId: ChapterId;
  isFarSide: boolean;
}

export interface TrackSummary {
  id: string;
  heroineKey: HeroineKey | null;
}

/** What menus need to know about the story without loading a chapter. */
export interface StoryIndex {
  chapters: Record<ChapterId, ChapterSummary>;
  routes: RouteSummary[];
  secrets: SecretSummary[];
  endings: EndingSummary[];
  pictures: PictureSummary[];
  tracks: TrackSummary[];
  lightByBackground: Record<string, SceneLight>;
}

/** Keys into a locale's menu text, which also holds titles, recaps and options by `textKey`. */
export const CATALOG_KEYS = {
  speaker: (key: string) => `speaker.${key}`,
  secret: (id: string, field: 'title' | 'question' | 'near' | 'answer') => `secret.${id}.${field}`,
  ending: (id: string, field: 'title' | 'hint') => `ending.${id}.${field}`,
  picture: (id: string) => `picture.${id}`,
  track: (id: string) => `track.${id}`,
};
