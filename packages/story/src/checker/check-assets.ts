import {
  listBackgrounds,
  listStops,
  type Catalog,
  type CompiledStory,
  type Diagnostic,
} from '../compiler';

const ASSETS_FILE = 'content/assets.yaml';
/** Played by the Title and the credits. */
const MENU_TRACKS = ['tidelock', 'fifteenth-night'];

interface AssetNames {
  backgrounds: string[];
  pictures: string[];
  outfits: string[];
  faces: string[];
  tracks: string[];
  ambiences: string[];
  sounds: string[];
}

function listAssetPaths(names: AssetNames): string[] {
  return [
    ...names.backgrounds.flatMap((id) => [
      `backgrounds/${id}.webp`,
      `thumbnails/background-${id}.webp`,
    ]),
    ...names.pictures.flatMap((id) => [`pictures/${id}.webp`, `thumbnails/picture-${id}.webp`]),
    ...names.outfits.map((id) => `sprites/${id}.webp`),
    ...names.faces.flatMap((id) => [`sprites/${id}.webp`, `sprites/${id}-blink.webp`]),
    ...names.tracks.map((id) => `music/${id}.m4a`),
    ...names.ambiences.map((id) => `ambience/${id}.m4a`),
    ...names.sounds.map((id) => `sounds/${id}.m4a`),
  ];
}

function getDeclaredNames(catalog: Catalog): AssetNames {
  const { pictures, sprites, tracks, ambiences, sounds } = catalog.assets;
  const listSpriteNames = (field: 'outfits' | 'expressions') =>
    Object.entries(sprites).flatMap(([character, sprite]) =>
      sprite[field].map((name) => `${character}-${name}`),
    );
  return {
    backgrounds: listBackgrounds(catalog).map(({ id }) => id),
    pictures: Object.keys(pictures),
    outfits: listSpriteNames('outfits'),
    faces: listSpriteNames('expressions'),
    tracks: Object.keys(tracks),
    ambiences,
    sounds,
  };
}

function getUsedNames({ chapters, catalog }: CompiledStory): AssetNames {
  const stops = chapters.flatMap(listStops);
  const sprites = stops.flatMap(({ stage }) => stage.sprites);
  return {
    backgrounds: stops.flatMap(({ stage }) => stage.background ?? []),
    // The gallery tells readers which chapter unlocks a picture, so only that chapter counts.
    pictures: stops.flatMap(({ line: { cgId, chapterId } }) =>
      cgId && catalog.assets.pictures[cgId]?.chapter === chapterId ? cgId : [],
    ),
    outfits: sprites.map(({ character, outfit }) => `${character}-${outfit}`),
    faces: sprites.map(({ character, expression }) => `${character}-${expression}`),
    tracks: [...MENU_TRACKS, ...stops.flatMap(({ stage }) => stage.track ?? [])],
    ambiences: stops.flatMap(({ stage }) => stage.ambience ?? []),
    sounds: stops.flatMap(({ line }) => line.cue ?? []),
  };
}

/** `existingPaths` are relative to the app's assets directory. */
export function checkAssets(
  story: CompiledStory,
  existingPaths: ReadonlySet<string>,
): Diagnostic[] {
  const declaredNames = getDeclaredNames(story.catalog);
  const usedNames = getUsedNames(story);
  const missing = listAssetPaths(declaredNames)
    .filter((path) => !existingPaths.has(path))
    .map((path) => `${path} does not exist. Render it with the tools.`);
  const unused = (Object.keys(declaredNames) as (keyof AssetNames)[]).flatMap((kind) =>
    declaredNames[kind]
      .filter((name) => !usedNames[kind].includes(name))
      .map((name) => `No script uses "${name}" (${kind}). Use it or remove it.`),
  );
  return [...missing, ...unused].map((message) => ({ file: ASSETS_FILE, message }));
}
