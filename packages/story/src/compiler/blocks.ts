import { isDeepStrictEqual } from 'node:util';
import {
  DEPTH_FLAG,
  FIRST_ENDING_AFFINITY,
  formatLineId,
  getAffinityFlag,
  getRouteId,
  getSecretFlag,
  NIGHT_SECRET_ID,
  type Condition,
  type ScriptOption,
} from '../runtime';
import { describeUnknownName } from './diagnostics';
import { DIRECTION_COMPILERS, showSprite } from './directions';
import type { Emitter, Staging } from './emitter';
import type { ScriptNode } from './parse-blocks';
import { parseCondition } from './parse-condition';
import { parseOption } from './parse-option';

const MIN_OPTIONS = 2;
const MAX_OPTIONS = 4;
const MAX_OPTION_LENGTH = 70;
const FAR_SIDE_TRACK = 'far-side';
const ALWAYS: Condition = { requiredFlags: {} };

interface Branch {
  node: ScriptNode;
  /** The jump or option whose `target` is the branch's first line. */
  entry: { target?: number };
  compileBody?: () => void;
}

/** Keeps each field on which all `results` agree; the others return to their value in `before`. */
function joinStagings(before: Staging, results: Staging[]): Staging {
  const [first = before] = results;
  const isShared = (select: (staging: Staging) => unknown) =>
    results.every((result) => isDeepStrictEqual(select(result), select(first)));
  const joined = Object.fromEntries(
    (Object.keys(before) as (keyof Staging)[]).map((name) => [
      name,
      isShared((staging) => staging[name]) ? first[name] : before[name],
    ]),
  ) as unknown as Staging;

  // Branches that agree on the cast keep it, even when expressions differ.
  if (isShared(({ sprites }) => sprites.map(({ character }) => character))) {
    joined.sprites = first.sprites.map((sprite, index) =>
      isShared(({ sprites }) => sprites[index])
        ? sprite
        : (before.sprites.find(({ character }) => character === sprite.character) ?? sprite),
    );
  }
  return joined;
}

function checkNothingPending(emitter: Emitter, node: ScriptNode) {
  if (Object.keys(emitter.pending).length === 0) return;
  emitter.reportError(
    node.lineNumber,
    '@sfx, @shake, @flash, @near, @reveal and @quote cannot cross the start or end of a branch. Put them directly above a text line.',
  );
  emitter.pending = {};
}

function compileBranches(emitter: Emitter, branches: Branch[]) {
  const before = emitter.staging;
  const exits = branches.map(({ node, entry, compileBody }) => {
    const start = emitter.nextIndex;
    entry.target = start;
    emitter.staging = before;
    if (compileBody) compileBody();
    else compileNodes(emitter, node.children);
    checkNothingPending(emitter, node);
    emitter.chapter.sections.push({
      keyword: node.keyword,
      name: node.body,
      start,
      end: emitter.nextIndex,
    });
    return { staging: emitter.staging, jump: emitter.emitLine(node, 'jump') };
  });
  for (const { jump } of exits) jump.target = emitter.nextIndex;
  emitter.staging = joinStagings(
    before,
    exits.map(({ staging }) => staging),
  );
}

function emitBranchJump(emitter: Emitter, node: ScriptNode, condition: Condition): Branch {
  checkNothingPending(emitter, node);
  return { node, entry: emitter.emitLine(node, 'jump', condition) };
}

/** The branch taken when no condition of `block` holds. */
function emitEmptyBranch(emitter: Emitter, block: ScriptNode): Branch {
  return emitBranchJump(emitter, { ...block, keyword: 'else', children: [] }, ALWAYS);
}

function checkNoPreamble(emitter: Emitter, block: ScriptNode) {
  const [strayNode] = block.children;
  if (strayNode)
    emitter.reportError(
      strayNode.lineNumber,
      `This line is in no branch. Move it above @${block.keyword}.`,
    );
}

function compileOption(emitter: Emitter, node: ScriptNode): ScriptOption {
  const { chapter, catalog } = emitter;
  const serial = node.serial ?? 0;
  const { text, flagDelta, secretId } = parseOption(node.body, getRouteId(chapter.id), (message) =>
    emitter.reportError(node.lineNumber, message),
  );
  if (secretId) {
    emitter.checkName(node, 'secret', secretId, Object.keys(catalog.secrets));
    chapter.farSideEntries.push({ secretId, kind: 'option', serial });
  }
  return {
    id: formatLineId(chapter.id, serial),
    serial,
    textKey: emitter.addText(node, text, MAX_OPTION_LENGTH),
    flagDelta,
    requiredFlags: secretId ? { [getSecretFlag(secretId)]: 1 } : {},
    target: 0,
    ...(secretId && { secretId }),
  };
}

function compileChoice(emitter: Emitter, block: ScriptNode) {
  checkNoPreamble(emitter, block);
  const branches = block.branches.map((node) => ({ node, entry: compileOption(emitter, node) }));
  const options = branches.map(({ entry }) => entry);
  if (
    options.filter(({ secretId }) => !secretId).length < MIN_OPTIONS ||
    options.length > MAX_OPTIONS
  ) {
    emitter.reportError(
      block.lineNumber,
      `A choice needs ${MIN_OPTIONS} to ${MAX_OPTIONS} options, ${MIN_OPTIONS} of them without a secret.`,
    );
  }
  emitter.emitStop(block, 'choice', { options });
  compileBranches(emitter, branches);
}

function compileIf(emitter: Emitter, block: ScriptNode) {
  const branches = [block, ...block.branches].map((node) => {
    const condition =
      node.keyword === 'else' && node.body === '' ? ALWAYS : parseCondition(node.body);
    if (!condition) {
      emitter.reportError(
        node.lineNumber,
        `Invalid condition "${node.body}". Use flag, not flag, flag >= 40 or flag < 40, joined by "and".`,
      );
    }
    return emitBranchJump(emitter, node, condition ?? ALWAYS);
  });
  if (block.branches.at(-1)?.keyword !== 'else') branches.push(emitEmptyBranch(emitter, block));
  compileBranches(emitter, branches);
}

function compileSynchro(emitter: Emitter, block: ScriptNode) {
  if (block.branches.map(({ body }) => body).join() !== '1,2,3') {
    emitter.reportError(
      block.lineNumber,
      '@synchro needs @depth 1, @depth 2 and @depth 3, in that order.',
    );
  }
  if (emitter.chapter.lines.some(({ type }) => type === 'synchro')) {
    emitter.reportError(
      block.lineNumber,
      'A chapter has one @synchro at most. Write other dives as plain scenes.',
    );
  }
  emitter.emitLine(block, 'synchro');
  emitter.updateStaging({ isSynchro: true });
  compileNodes(emitter, block.children);
  compileBranches(
    emitter,
    block.branches.map((node, index) =>
      emitBranchJump(emitter, node, { requiredFlags: {}, belowFlags: { [DEPTH_FLAG]: index + 2 } }),
    ),
  );
  emitter.updateStaging({ isSynchro: false });
}

function compileFinale(emitter: Emitter, block: ScriptNode) {
  checkNoPreamble(emitter, block);
  const routeId = getRouteId(emitter.chapter.id);
  if (!routeId || block.branches.length !== 2) {
    emitter.reportError(
      block.lineNumber,
      "@finale belongs in a route's last chapter, with two @ending branches.",
    );
    return;
  }
  const firstEnding = { requiredFlags: { [getAffinityFlag(routeId)]: FIRST_ENDING_AFFINITY } };
  compileBranches(
    emitter,
    block.branches.map((node, index) => ({
      ...emitBranchJump(emitter, node, index === 0 ? firstEnding : ALWAYS),
      compileBody() {
        emitter.checkName(node, 'ending', node.body, Object.keys(emitter.catalog.endings));
        compileNodes(emitter, node.children);
        emitter.emitStop(node, 'ending', { endingId: node.body });
      },
    })),
  );
}

function compileFarSide(emitter: Emitter, block: ScriptNode) {
  const { catalog, chapter } = emitter;
  const [secretId = '', narratorKey = ''] = block.body.split(' ');
  emitter.checkName(block, 'secret', secretId, [...Object.keys(catalog.secrets), NIGHT_SECRET_ID]);
  emitter.checkName(block, 'speaker', narratorKey, Object.keys(catalog.speakers));
  const lastText = block.children.findLast(({ keyword }) => keyword === 'text');
  if (!lastText)
    emitter.reportError(
      block.lineNumber,
      `@${block.keyword} has no text. Write it or remove the block.`,
    );
  const kind = block.keyword === 'echo' ? 'echo' : 'passage';
  chapter.farSideEntries.push({ secretId, kind, serial: lastText?.serial ?? 0 });

  const farSideBranch: Branch = {
    ...emitBranchJump(emitter, block, { requiredFlags: { [getSecretFlag(secretId)]: 1 } }),
    compileBody() {
      emitter.updateStaging({
        farSide: { secretId, narratorKey },
        track: FAR_SIDE_TRACK,
        sprites: [],
        cgId: null,
      });
      // The Night's narrators are children, and the sprites show them as adults.
      if (secretId !== NIGHT_SECRET_ID && Object.hasOwn(catalog.assets.sprites, narratorKey)) {
        showSprite(emitter, block, narratorKey, 'neutral');
      }
      compileNodes(emitter, block.children);
    },
  };
  compileBranches(emitter, [farSideBranch, emitEmptyBranch(emitter, block)]);
}

const NODE_COMPILERS = new Map<string, (emitter: Emitter, node: ScriptNode) => void>([
  ...Object.entries(DIRECTION_COMPILERS),
  ['choice', compileChoice],
  ['if', compileIf],
  ['synchro', compileSynchro],
  ['finale', compileFinale],
  ['farside', compileFarSide],
  ['echo', compileFarSide],
]);

export function compileNodes(emitter: Emitter, nodes: ScriptNode[]): void {
  for (const node of nodes) {
    const compileNode = NODE_COMPILERS.get(node.keyword);
    if (compileNode) compileNode(emitter, node);
    else
      emitter.reportError(
        node.lineNumber,
        describeUnknownName('direction', node.keyword, [...NODE_COMPILERS.keys()]),
      );
  }
}
