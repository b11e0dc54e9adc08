import type { ReportError } from './diagnostics';
import type { SourceLine } from './tokenize';

/** A source line, with the lines nested under it when it opens a block or a branch. */
export interface ScriptNode extends SourceLine {
  children: ScriptNode[];
  branches: ScriptNode[];
}

const BRANCH_KEYWORDS_BY_BLOCK = new Map([
  ['choice', ['option']],
  ['if', ['elif', 'else']],
  ['synchro', ['depth']],
  ['finale', ['ending']],
  ['farside', []],
  ['echo', []],
]);

function findParentKeyword(branchKeyword: string): string | undefined {
  return [...BRANCH_KEYWORDS_BY_BLOCK].find(([, keywords]) =>
    keywords.includes(branchKeyword),
  )?.[0];
}

export function parseBlocks(lines: SourceLine[], reportError: ReportError): ScriptNode[] {
  const rootNodes: ScriptNode[] = [];
  const openBlocks: ScriptNode[] = [];
  for (const line of lines) {
    const node: ScriptNode = { ...line, children: [], branches: [] };
    const block = openBlocks.at(-1);
    const parentKeyword = findParentKeyword(line.keyword);
    if (line.keyword === 'end') {
      if (!openBlocks.pop()) reportError(line.lineNumber, '@end closes no block. Remove it.');
    } else if (parentKeyword) {
      if (block?.keyword === parentKeyword) block.branches.push(node);
      else
        reportError(
          line.lineNumber,
          `This ${line.keyword} must stand directly inside @${parentKeyword}. Check the @end lines above it.`,
        );
    } else {
      ((block?.branches.at(-1) ?? block)?.children ?? rootNodes).push(node);
      if (BRANCH_KEYWORDS_BY_BLOCK.has(line.keyword)) openBlocks.push(node);
    }
  }
  for (const { lineNumber, keyword } of openBlocks) {
    reportError(lineNumber, `@${keyword} is never closed. Add @end.`);
  }
  return rootNodes;
}
