import { z } from 'zod';
import {
  CATALOG_KEYS,
  CHAPTER_IDS,
  HEROINE_BY_ROUTE,
  SCENE_LIGHTS,
  type TextTable,
} from '../runtime';
import { curlQuotes } from './typography';

const text = z.string().min(1);
const chapterId = z.enum(CHAPTER_IDS);

export const CATALOG_SCHEMAS = {
  assets: z.strictObject({
    backgrounds: z.record(text, z.record(text, z.enum(SCENE_LIGHTS))),
    sprites: z.record(text, z.strictObject({ outfits: z.array(text), expressions: z.array(text) })),
    pictures: z.record(text, z.strictObject({ chapter: chapterId, title: text })),
    tracks: z.record(
      text,
      z.strictObject({ title: text, heroine: z.enum(HEROINE_BY_ROUTE).optional() }),
    ),
    ambiences: z.array(text),
    sounds: z.array(text),
  }),
  speakers: z.record(text, text),
  secrets: z.record(
    text,
    z.strictObject({
      title: text,
      icon: text,
      hiddenIn: chapterId,
      revealedIn: chapterId,
      question: text,
      near: text,
      answer: text,
    }),
  ),
  endings: z.record(text, z.strictObject({ title: text, syncRate: z.number(), hint: text })),
};

/** The lists in `content/*.yaml` that scripts refer to. */
export type Catalog = {
  [Name in keyof typeof CATALOG_SCHEMAS]: z.infer<(typeof CATALOG_SCHEMAS)[Name]>;
};

export function listBackgrounds({ assets }: Catalog) {
  return Object.entries(assets.backgrounds).flatMap(([location, lightings]) =>
    Object.entries(lightings).map(([lighting, light]) => ({
      id: `${location}-${lighting}`,
      light,
    })),
  );
}

export function extractCatalogText({ assets, speakers, secrets, endings }: Catalog): TextTable {
  const table: TextTable = {};
  const addText = (key: string, value: string) => (table[key] = curlQuotes(value));
  for (const [key, name] of Object.entries(speakers)) addText(CATALOG_KEYS.speaker(key), name);
  for (const [id, secret] of Object.entries(secrets)) {
    for (const field of ['title', 'question', 'near', 'answer'] as const) {
      addText(CATALOG_KEYS.secret(id, field), secret[field]);
    }
  }
  for (const [id, ending] of Object.entries(endings)) {
    for (const field of ['title', 'hint'] as const)
      addText(CATALOG_KEYS.ending(id, field), ending[field]);
  }
  for (const [id, { title }] of Object.entries(assets.pictures))
    addText(CATALOG_KEYS.picture(id), title);
  for (const [id, { title }] of Object.entries(assets.tracks))
    addText(CATALOG_KEYS.track(id), title);
  return table;
}
