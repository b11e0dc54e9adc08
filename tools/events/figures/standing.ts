/** A character's own body with an expression and a head tilt chosen for one picture. */
import type { Expression } from '../../cast/face/types';
import { place, type Art } from '../../cast/kit/svg';
import type { Character } from '../../cast/sprite';
import { blownHead } from './head';

/** The origin is mid-head. `headTilt` is in degrees, clockwise. */
export function drawStanding(
  character: Character,
  headTilt: number,
  acting: Partial<Expression>,
): Art {
  const [x, y] = character.head.at;
  const placeOnBody = (art: Art): Art => place(`translate(${-x} ${-y})`, art);
  const placeOnHead = (art: Art): Art => place(`rotate(${headTilt} 0 60)`, art);
  return [
    place(`rotate(${character.head.tilt})`, character.hair.back),
    placeOnBody(character.body),
    placeOnHead(blownHead(character, (point) => point, acting)),
    placeOnBody(character.foreground),
  ];
}
