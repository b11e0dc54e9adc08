import { MAX_SERIAL, type ChapterId } from '../runtime';
import { compileNodes } from './blocks';
import type { Catalog } from './catalog';
import { Emitter, type CompiledChapter } from './emitter';
import { parseBlocks } from './parse-blocks';
import { needsSerial, tokenizeScript, type SourceLine } from './tokenize';

function collectSerials({ chapter, reportError }: Emitter, tokens: SourceLine[]) {
  const identifiedTokens = tokens.filter(needsSerial);
  const firstWithoutId = identifiedTokens.find(({ serial }) => serial === null);
  if (firstWithoutId) {
    reportError(
      firstWithoutId.lineNumber,
      `This line has no id. Run: npm run story:ids -- ${chapter.id}`,
    );
  }
  const serials = new Set<number>();
  for (const { serial, lineNumber } of identifiedTokens) {
    if (serial === null) continue;
    if (serials.has(serial)) {
      reportError(
        lineNumber,
        `The id #${serial} is used twice. Remove it from the new line and run story:ids.`,
      );
    } else if (serial < 1 || serial > Math.min(chapter.lastSerial, MAX_SERIAL)) {
      reportError(lineNumber, `The id #${serial} was never issued. Remove it and run story:ids.`);
    }
    serials.add(serial);
  }
  chapter.serials = [...serials];
}

/** Compiles one script. The result is valid only when its `diagnostics` are empty. */
export function compileChapter(id: ChapterId, source: string, catalog: Catalog): CompiledChapter {
  const emitter = new Emitter(id, catalog);
  const { chapter, indexByLabel, reportError } = emitter;
  const tokens = tokenizeScript(source);
  compileNodes(emitter, parseBlocks(tokens, reportError));
  collectSerials(emitter, tokens);

  for (const { source: jumpSource, line } of emitter.labelJumps) {
    emitter.checkName(jumpSource, 'label', jumpSource.body, [...indexByLabel.keys()]);
    line.target = indexByLabel.get(jumpSource.body);
  }
  if (!chapter.titleKey || !chapter.recapKey)
    reportError(1, 'A chapter needs a @title and a @recap.');
  return chapter;
}
