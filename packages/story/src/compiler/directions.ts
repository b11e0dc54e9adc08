import { MAX_SPRITES, WEATHERS, type StageEffect, type Weather } from '../runtime';
import type { Emitter } from './emitter';
import type { SourceLine } from './tokenize';

const MAX_LINE_LENGTH = 160;
const MAX_TITLE_LENGTH = 40;
const MAX_RECAP_LENGTH = 300;
const DEFAULT_OUTFIT = 'everyday';
const MONTH_NAMES = Array.from({ length: 12 }, (_, month) =>
  new Date(2000, month).toLocaleString('en', { month: 'long' }),
);
const SPEECH_PATTERN = /^([A-Z][a-z]+)(\?)?(?: \((\w+)\))?: ?(.*)$/;

export function showSprite(
  emitter: Emitter,
  source: SourceLine,
  character: string,
  expression: string,
) {
  const { sprites: catalogSprites } = emitter.catalog.assets;
  if (!emitter.checkName(source, 'sprite', character, Object.keys(catalogSprites))) return;
  emitter.checkName(
    source,
    `expression of ${character}`,
    expression,
    catalogSprites[character]?.expressions ?? [],
  );

  const { sprites, outfits } = emitter.staging;
  const sprite = { character, outfit: outfits[character] ?? DEFAULT_OUTFIT, expression };
  if (sprites.some((other) => other.character === character)) {
    emitter.updateStaging({
      sprites: sprites.map((other) => (other.character === character ? sprite : other)),
    });
  } else if (sprites.length < MAX_SPRITES) {
    emitter.updateStaging({ sprites: [...sprites, sprite] });
  } else {
    const names = sprites.map((other) => other.character).join(', ');
    emitter.reportError(
      source.lineNumber,
      `${character} would be a fourth sprite. First @hide one of: ${names}.`,
    );
  }
}

function compileText(emitter: Emitter, source: SourceLine) {
  const [, name, hiddenMark, expression, speech] = SPEECH_PATTERN.exec(source.body) ?? [];
  const speakerKey = name?.toLowerCase() ?? null;
  if (speakerKey && !Object.hasOwn(emitter.catalog.speakers, speakerKey)) {
    emitter.reportError(
      source.lineNumber,
      `Unknown speaker "${name}". Use a key of content/speakers.yaml, or start narration with "> ".`,
    );
  } else if (speakerKey && expression) {
    showSprite(emitter, source, speakerKey, expression);
  }
  emitter.emitStop(source, 'text', {
    speakerKey,
    textKey: emitter.addText(source, speech ?? source.body.replace(/^> ?/, ''), MAX_LINE_LENGTH),
    ...(hiddenMark && { isSpeakerHidden: true }),
  });
}

function compileScene(emitter: Emitter, source: SourceLine) {
  if (emitter.indexByLabel.has(source.body)) {
    emitter.reportError(source.lineNumber, `The label "${source.body}" is used twice. Rename one.`);
  }
  emitter.indexByLabel.set(source.body, emitter.nextIndex);
  emitter.updateStaging({ sprites: [], cgId: null, weather: null, ambience: null });
}

function compileDate(emitter: Emitter, source: SourceLine) {
  const [, day = '', monthName = ''] = /^([1-9]|[12]\d|3[01]) (\w+)$/.exec(source.body) ?? [];
  const month = MONTH_NAMES.indexOf(monthName) + 1;
  if (month === 0)
    emitter.reportError(
      source.lineNumber,
      `Invalid date "${source.body}". Write it like "17 July".`,
    );
  emitter.updateStaging({ date: `${String(month).padStart(2, '0')}-${day.padStart(2, '0')}` });
}

function compileBackground(emitter: Emitter, source: SourceLine) {
  const { backgrounds } = emitter.catalog.assets;
  const [location = '', lighting = ''] = source.body.split(' ');
  const isBlack = source.body === 'black';
  if (!isBlack && emitter.checkName(source, 'background', location, Object.keys(backgrounds))) {
    emitter.checkName(
      source,
      `lighting of ${location}`,
      lighting,
      Object.keys(backgrounds[location] ?? {}),
    );
  }
  emitter.updateStaging({ background: isBlack ? null : `${location}-${lighting}`, cgId: null });
}

function compileHide(emitter: Emitter, source: SourceLine) {
  emitter.checkName(source, 'sprite', source.body, [
    'all',
    ...Object.keys(emitter.catalog.assets.sprites),
  ]);
  const sprites = emitter.staging.sprites.filter(
    ({ character }) => ![character, 'all'].includes(source.body),
  );
  emitter.updateStaging({ sprites });
}

function compileOutfit(emitter: Emitter, source: SourceLine) {
  const [character = '', outfit = ''] = source.body.split(' ');
  emitter.checkName(
    source,
    `outfit of ${character}`,
    outfit,
    emitter.catalog.assets.sprites[character]?.outfits ?? [],
  );
  const { sprites, outfits } = emitter.staging;
  emitter.updateStaging({
    outfits: { ...outfits, [character]: outfit },
    sprites: sprites.map((sprite) =>
      sprite.character === character ? { ...sprite, outfit } : sprite,
    ),
  });
}

/** Returns the directive's argument, or null for `off`. */
function parseSwitch(emitter: Emitter, source: SourceLine, kind: string, known: readonly string[]) {
  emitter.checkName(source, kind, source.body, [...known, 'off']);
  return source.body === 'off' ? null : source.body;
}

function compilePicture(emitter: Emitter, source: SourceLine) {
  const cgId = parseSwitch(
    emitter,
    source,
    'picture',
    Object.keys(emitter.catalog.assets.pictures),
  );
  emitter.updateStaging({ cgId });
  if (cgId) emitter.emitStop(source, 'cg', { cgId });
}

function compileEffect(emitter: Emitter, source: SourceLine) {
  emitter.pending.effects = [...(emitter.pending.effects ?? []), source.keyword as StageEffect];
}

function parseSecretId(emitter: Emitter, source: SourceLine): string {
  emitter.checkName(source, 'secret', source.body, Object.keys(emitter.catalog.secrets));
  return source.body;
}

/** Compilers of the keywords that open no block. */
export const DIRECTION_COMPILERS: Record<string, (emitter: Emitter, source: SourceLine) => void> = {
  text: compileText,
  scene: compileScene,
  date: compileDate,
  bg: compileBackground,
  cg: compilePicture,
  hide: compileHide,
  outfit: compileOutfit,
  shake: compileEffect,
  flash: compileEffect,
  ids(emitter, source) {
    emitter.chapter.lastSerial = Number(source.body) || 0;
  },
  title(emitter, source) {
    emitter.chapter.titleKey = emitter.addText(source, source.body, MAX_TITLE_LENGTH);
  },
  recap(emitter, source) {
    emitter.chapter.recapKey = emitter.addText(source, source.body, MAX_RECAP_LENGTH);
  },
  show(emitter, source) {
    const [character = '', expression = 'neutral'] = source.body.split(' ');
    showSprite(emitter, source, character, expression);
  },
  weather(emitter, source) {
    emitter.updateStaging({
      weather: parseSwitch(emitter, source, 'weather', WEATHERS) as Weather | null,
    });
  },
  music(emitter, source) {
    const trackIds = Object.keys(emitter.catalog.assets.tracks);
    emitter.updateStaging({ track: parseSwitch(emitter, source, 'track', trackIds) });
  },
  ambience(emitter, source) {
    const { ambiences } = emitter.catalog.assets;
    emitter.updateStaging({ ambience: parseSwitch(emitter, source, 'ambience', ambiences) });
  },
  sfx(emitter, source) {
    emitter.checkName(source, 'sound', source.body, emitter.catalog.assets.sounds);
    emitter.pending.cue = source.body;
  },
  near(emitter, source) {
    emitter.pending.near = parseSecretId(emitter, source);
  },
  reveal(emitter, source) {
    emitter.pending.reveals = parseSecretId(emitter, source);
  },
  quote(emitter) {
    emitter.pending.isQuote = true;
  },
  jump(emitter, source) {
    emitter.labelJumps.push({ source, line: emitter.emitLine(source, 'jump') });
  },
};
