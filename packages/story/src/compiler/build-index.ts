import {
  compressSerials,
  createChapterScript,
  getChapterNumber,
  getRouteId,
  HEROINE_BY_ROUTE,
  isFreeChapter,
  listRouteChapterIds,
  ROUTE_IDS,
  type ChapterSummary,
  type SecretSummary,
  type Stop,
  type StoryIndex,
} from '../runtime';
import { extractCatalogText, listBackgrounds } from './catalog';
import type { CompiledStory } from './compile-story';
import type { CompiledChapter } from './emitter';

export function listStops({ id, lines }: CompiledChapter): Stop[] {
  return [...createChapterScript(id, lines).stopBySerial.values()];
}

function findCover(stops: Stop[]): string | null {
  const counts = new Map<string, number>();
  for (const { stage } of stops) {
    if (stage.background) counts.set(stage.background, (counts.get(stage.background) ?? 0) + 1);
  }
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0] ?? null;
}

function summarizeChapter(chapter: CompiledChapter): ChapterSummary {
  const { id, titleKey, recapKey, farSideEntries, sections, lines } = chapter;
  const textStops = listStops(chapter).filter(
    ({ line, stage }) => line.type === 'text' && !stage.farSide,
  );
  return {
    id,
    routeId: getRouteId(id),
    index: getChapterNumber(id),
    titleKey,
    recapKey,
    freeFirst: isFreeChapter(id),
    scriptFile: `script/${id}.txt`,
    cover: findCover(textStops.filter(({ stage }) => !stage.isSynchro)),
    textSerials: compressSerials(textStops.map(({ line }) => line.serial).sort((a, b) => a - b)),
    optionSerials: lines
      .flatMap(({ options }) => options)
      .filter(({ secretId }) => !secretId)
      .map(({ serial }) => serial),
    depthSerials: sections
      .filter(({ keyword }) => keyword === 'depth')
      .map(({ start }) => textStops.find(({ index }) => index >= start)?.line.serial ?? 0),
    farSideEntries,
  };
}

function summarizeSecrets({ catalog, chapters }: CompiledStory): SecretSummary[] {
  const lines = chapters.flatMap((chapter) => chapter.lines);
  return Object.entries(catalog.secrets).map(([id, { icon, hiddenIn, revealedIn }]) => {
    const hidingChapter = chapters.find((chapter) => chapter.id === hiddenIn);
    const nearSerial =
      hidingChapter?.nearSides.find(({ secretId }) => secretId === id)?.serial ?? 0;
    const nearStop =
      hidingChapter && listStops(hidingChapter).find(({ line }) => line.serial === nearSerial);
    return {
      id,
      icon,
      hiddenIn,
      revealedIn,
      nearSerial,
      revealSerial: lines.find(({ reveals }) => reveals === id)?.serial ?? 0,
      background: nearStop?.stage.background ?? null,
    };
  });
}

export function buildStoryIndex(story: CompiledStory): StoryIndex {
  const { catalog, chapters } = story;
  const stops = chapters.flatMap(listStops);
  const endings = stops.flatMap(({ line: { endingId, chapterId } }) => {
    const routeId = getRouteId(chapterId);
    const ending = catalog.endings[endingId ?? ''];
    return endingId && ending && routeId
      ? [{ id: endingId, routeId, syncRate: ending.syncRate }]
      : [];
  });
  return {
    chapters: Object.fromEntries(
      chapters.map((chapter) => [chapter.id, summarizeChapter(chapter)]),
    ) as StoryIndex['chapters'],
    routes: ROUTE_IDS.map((id) => ({
      id,
      heroineKey: HEROINE_BY_ROUTE[id],
      chapterIds: listRouteChapterIds(id),
      endingIds: endings.filter(({ routeId }) => routeId === id).map((ending) => ending.id),
    })),
    secrets: summarizeSecrets(story),
    endings,
    pictures: Object.entries(catalog.assets.pictures).map(([id, { chapter }]) => ({
      id,
      chapterId: chapter,
      isFarSide: Boolean(
        stops.find(({ line }) => line.cgId === id && line.chapterId === chapter)?.stage.farSide,
      ),
    })),
    tracks: Object.entries(catalog.assets.tracks).map(([id, { heroine }]) => ({
      id,
      heroineKey: heroine ?? null,
    })),
    lightByBackground: Object.fromEntries(
      listBackgrounds(catalog).map(({ id, light }) => [id, light]),
    ),
  };
}

/** Lists the text that menus show without loading a chapter. */
export function listMenuTextKeys({ catalog, chapters }: CompiledStory): string[] {
  return [
    ...Object.keys(extractCatalogText(catalog)),
    ...chapters.flatMap(({ titleKey, recapKey, lines }) => [
      titleKey,
      recapKey,
      ...lines.flatMap(({ options }) => options.map(({ textKey }) => textKey)),
    ]),
  ];
}
