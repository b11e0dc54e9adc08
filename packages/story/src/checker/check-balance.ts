import type { CompiledStory, Diagnostic } from '../compiler';
import {
  applyFlagDelta,
  FIRST_ENDING_AFFINITY,
  getAffinity,
  getAffinityFlag,
  getRouteId,
  isFinalChapter,
  ROUTE_IDS,
  type RouteId,
} from '../runtime';
import { createDiagnostic, listScoredChoices, type ScoredChoice } from './chapter-queries';

export interface RouteBalance {
  routeId: RouteId;
  /** Share of readers who reach the first ending when they pick at random. */
  randomRate: number;
  /** The same, when they pick the best option two times in three. */
  attentiveRate: number;
  /** Share of choices whose best option is first, second and third. */
  bestPositionShares: number[];
  bestIsLongestShare: number;
}

function findBestPosition({ options }: ScoredChoice): number {
  const scores = options.map(({ score }) => score);
  return scores.indexOf(Math.max(...scores));
}

/** Computes the exact share of simulated readers whose final affinity reaches the first ending. */
function computeFirstEndingRate(
  routeId: RouteId,
  choices: ScoredChoice[],
  bestPickChance: number,
): number {
  let shareByAffinity = new Map([[0, 1]]);
  for (const choice of choices) {
    const bestPosition = findBestPosition(choice);
    const nextShares = new Map<number, number>();
    for (const [affinity, share] of shareByAffinity) {
      choice.options.forEach(({ flagDelta }, position) => {
        const chance =
          position === bestPosition
            ? bestPickChance
            : (1 - bestPickChance) / (choice.options.length - 1);
        const next = getAffinity(
          applyFlagDelta({ [choice.affinityFlag]: affinity }, flagDelta),
          routeId,
        );
        nextShares.set(next, (nextShares.get(next) ?? 0) + share * chance);
      });
    }
    shareByAffinity = nextShares;
  }
  return [...shareByAffinity].reduce(
    (rate, [affinity, share]) => rate + (affinity >= FIRST_ENDING_AFFINITY ? share : 0),
    0,
  );
}

export function measureBalance({ chapters }: CompiledStory): RouteBalance[] {
  const text = Object.assign({}, ...chapters.map((chapter) => chapter.text)) as Record<
    string,
    string
  >;
  const allChoices = chapters.flatMap(({ lines }) => listScoredChoices(lines));
  return ROUTE_IDS.map((routeId) => {
    const choices = allChoices.filter(
      ({ affinityFlag }) => affinityFlag === getAffinityFlag(routeId),
    );
    const getShare = (matches: (choice: ScoredChoice) => boolean) =>
      choices.filter(matches).length / choices.length;
    return {
      routeId,
      randomRate: computeFirstEndingRate(routeId, choices, 1 / 3),
      attentiveRate: computeFirstEndingRate(routeId, choices, 2 / 3),
      bestPositionShares: [0, 1, 2].map((position) =>
        getShare((choice) => findBestPosition(choice) === position),
      ),
      bestIsLongestShare: getShare((choice) => {
        const lengths = choice.options.map(({ textKey }) => text[textKey]?.length ?? 0);
        return lengths[findBestPosition(choice)] === Math.max(...lengths);
      }),
    };
  });
}

/** Checks each route whose final chapter exists. */
export function checkBalance(story: CompiledStory): Diagnostic[] {
  return measureBalance(story).flatMap((balance) => {
    const finale = story.chapters.find(
      ({ id }) => isFinalChapter(id) && getRouteId(id) === balance.routeId,
    );
    if (!finale) return [];
    const rules: [isMet: boolean, message: string][] = [
      [
        balance.randomRate >= 0.15 && balance.randomRate <= 0.45,
        'random picks must reach the first ending 15–45% of the time',
      ],
      [
        balance.attentiveRate >= 0.85,
        'picking best two times in three must reach the first ending 85% of the time',
      ],
      [
        balance.bestPositionShares.every((share) => share >= 0.25 && share <= 0.42),
        'the best option must be in each position 25–42% of the time',
      ],
      [
        balance.bestIsLongestShare < 0.5,
        'the best option must be the longest less than half the time',
      ],
    ];
    return rules
      .filter(([isMet]) => !isMet)
      .map(([, message]) =>
        createDiagnostic(finale, null, `On route ${balance.routeId}, ${message}.`),
      );
  });
}
