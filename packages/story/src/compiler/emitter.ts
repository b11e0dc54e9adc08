import { isDeepStrictEqual } from 'node:util';
import {
  EMPTY_STAGE,
  formatLineId,
  type ChapterId,
  type FarSideEntry,
  type ScriptLine,
  type Stage,
  type TextTable,
} from '../runtime';
import type { Catalog } from './catalog';
import { describeUnknownName, type Diagnostic } from './diagnostics';
import type { SourceLine } from './tokenize';
import { curlQuotes } from './typography';

export interface CompiledChapter {
  id: ChapterId;
  file: string;
  lines: ScriptLine[];
  /** The source line number of each entry of `lines`. */
  lineNumbers: number[];
  text: TextTable;
  titleKey: string;
  recapKey: string;
  /** The `@ids` counter. */
  lastSerial: number;
  serials: number[];
  nearSides: { secretId: string; serial: number }[];
  farSideEntries: FarSideEntry[];
  /** Lines marked `@quote`. */
  quotedSerials: number[];
  /** Index ranges (`end` exclusive) of depths, endings and far-side blocks. */
  sections: { keyword: string; name: string; start: number; end: number }[];
  diagnostics: Diagnostic[];
}

/** The stage, plus the outfits that characters off stage will enter in. */
export interface Staging extends Stage {
  outfits: Record<string, string>;
}

const STAGE_FIELDS_BY_LINE_TYPE = [
  ['bg', ['date', 'background', 'weather', 'cgId', 'isSynchro', 'farSide']],
  ['sprite', ['sprites']],
  ['music', ['track', 'ambience']],
] as const;

/** Accumulates one chapter's output while the compiler walks its nodes. */
export class Emitter {
  readonly chapter: CompiledChapter;
  staging: Staging = { ...EMPTY_STAGE, outfits: {} };
  /** Set by directives that apply to the next stop. */
  pending: Pick<ScriptLine, 'cue' | 'effects' | 'reveals'> & { near?: string; isQuote?: boolean } =
    {};
  readonly indexByLabel = new Map<string, number>();
  readonly labelJumps: { source: SourceLine; line: ScriptLine }[] = [];
  private emittedStage: Stage = EMPTY_STAGE;

  constructor(
    id: ChapterId,
    readonly catalog: Catalog,
  ) {
    this.chapter = {
      id,
      file: `content/script/${id}.story`,
      lines: [],
      lineNumbers: [],
      text: {},
      titleKey: '',
      recapKey: '',
      lastSerial: 0,
      serials: [],
      nearSides: [],
      farSideEntries: [],
      quotedSerials: [],
      sections: [],
      diagnostics: [],
    };
  }

  get nextIndex(): number {
    return this.chapter.lines.length;
  }

  reportError = (lineNumber: number, message: string): void => {
    this.chapter.diagnostics.push({ file: this.chapter.file, lineNumber, message });
  };

  /** Reports an error unless `known` contains `name`. */
  checkName(source: SourceLine, kind: string, name: string, known: readonly string[]): boolean {
    const isKnown = known.includes(name);
    if (!isKnown) this.reportError(source.lineNumber, describeUnknownName(kind, name, known));
    return isKnown;
  }

  updateStaging(changes: Partial<Staging>): void {
    this.staging = { ...this.staging, ...changes };
  }

  /** Adds `text` to the chapter's table and returns its key. */
  addText(source: SourceLine, text: string, maxLength: number): string {
    const key = formatLineId(this.chapter.id, source.serial ?? 0);
    const curledText = curlQuotes(text);
    if (text === '')
      this.reportError(source.lineNumber, 'The text is empty. Write it or remove the line.');
    if (curledText.length > maxLength) {
      this.reportError(
        source.lineNumber,
        `The text has ${curledText.length} characters. Shorten or split it to ${maxLength}.`,
      );
    }
    this.chapter.text[key] = curledText;
    return key;
  }

  emitLine(
    source: SourceLine,
    type: ScriptLine['type'],
    fields: Partial<ScriptLine> = {},
  ): ScriptLine {
    const line: ScriptLine = {
      id: `${this.chapter.id}:${this.nextIndex}`,
      chapterId: this.chapter.id,
      type,
      speakerKey: null,
      textKey: '',
      options: [],
      cgId: null,
      requiredFlags: {},
      ...fields,
    };
    this.chapter.lines.push(line);
    this.chapter.lineNumbers.push(source.lineNumber);
    return line;
  }

  /** Emits a line with a permanent id, preceded by the stage changes since the previous one. */
  emitStop(
    source: SourceLine,
    type: ScriptLine['type'],
    fields: Partial<ScriptLine> = {},
  ): ScriptLine {
    for (const [lineType, names] of STAGE_FIELDS_BY_LINE_TYPE) {
      if (names.every((name) => isDeepStrictEqual(this.staging[name], this.emittedStage[name])))
        continue;
      const stage = Object.fromEntries(names.map((name) => [name, this.staging[name]]));
      this.emitLine(source, lineType, { stage });
    }
    this.emittedStage = this.staging;

    const serial = source.serial ?? 0;
    const { near, isQuote, ...pendingFields } = this.pending;
    this.pending = {};
    if (near) this.chapter.nearSides.push({ secretId: near, serial });
    if (isQuote) this.chapter.quotedSerials.push(serial);
    const id = formatLineId(this.chapter.id, serial);
    return this.emitLine(source, type, { id, serial, ...pendingFields, ...fields });
  }
}
