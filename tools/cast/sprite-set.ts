/** Everything that the renderer needs from a cast member, human or not. */
import type { ExpressionName } from './face/types';
import type { Pt } from './kit/curve';
import type { Art } from './kit/svg';
import { bodyLayer, faceCentre, faceLayer, type Character } from './sprite';

export interface SpriteSet {
  id: string;
  outfits: readonly { name: string; drawBody(): Art }[];
  expressions: readonly ExpressionName[];
  drawFace(expression: ExpressionName, blink: boolean): Art;
  /** The point between the eyes, in canvas space. */
  eyeCentre: Pt;
  /** `size` is the side of the square that the avatar shows, in canvas units. */
  portrait: { expression: ExpressionName; size: number };
}

const HUMAN_PORTRAIT_SIZE = 600;

/** The face layers come from `outfits.everyday`, so all outfits must share its head and fringe. */
export function createSpriteSet(
  outfits: { everyday: Character; festival?: Character },
  expressions: readonly ExpressionName[],
  portraitExpression: ExpressionName,
): SpriteSet {
  const { everyday } = outfits;
  return {
    id: everyday.id,
    outfits: Object.entries(outfits).map(([name, character]) => ({
      name,
      drawBody: () => bodyLayer(character),
    })),
    expressions,
    drawFace: (expression, blink) => faceLayer(everyday, expression, blink),
    eyeCentre: faceCentre(everyday),
    portrait: { expression: portraitExpression, size: HUMAN_PORTRAIT_SIZE },
  };
}
