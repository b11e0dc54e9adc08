import { times } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import { house } from '../props/houses';
import { tree } from '../props/plants';
import { gateTower } from './gate-tower';

interface TownView {
  groundY: number;
  /** Distance from the camera to the Ring, and its height above the ground. */
  ringDistance: number;
  ringHeight: number;
  isNight: boolean;
}

/** What a window in town shows: rows of roofs and trees, closed by the Ring and one of its gates. */
export function addTownView(
  s: Stage,
  { groundY, ringDistance, ringHeight, isNight }: TownView,
): void {
  const ringTop = groundY + ringHeight;
  const concrete = paint.concrete(0xe0dcd0);
  s.seed(12);
  s.box([0, groundY - 1, -ringDistance / 2], [300, 1, ringDistance], paint.plain(0x6c8c68));
  s.box([0, groundY, -ringDistance - 2], [300, ringHeight, 4], concrete);
  s.box([0, ringTop - 0.5, -ringDistance - 1.6], [300, 0.6, 4.4], concrete);
  times(41, (i) => {
    const x = (i - 20) * 6.5;
    s.box([x, groundY, -ringDistance], [1.3, ringHeight - 0.6, 3.4], concrete, { taper: 0.5 });
    s.rod(
      [x, ringTop, -ringDistance],
      [x, ringTop + 2.4, -ringDistance],
      0.05,
      paint.plain(0x485470),
    );
    if (isNight)
      s.blob([x, ringTop + 2.4, -ringDistance], [0.26, 0.26, 0.26], paint.glow(0xffc878, 2.2));
  });
  s.unlit(() => {
    s.at([ringDistance * 0.17, ringTop, -ringDistance - 2], { scale: 0.42 }, () => gateTower(s, 3));
    for (let distance = 26; distance < ringDistance - 8; distance += 13) {
      for (let x = -distance * 0.55; x < distance * 0.55; x += 9.5) {
        s.at(
          [x, groundY, s.random.spread(2) - distance],
          { yaw: s.random.pick([0.2, 1.7]) },
          () => {
            if (s.random.chance(0.3)) tree(s, [0, 0, 0], 3);
            else
              house(s, {
                width: 7,
                depth: 5.5,
                storeys: s.random.pick([1, 2]),
                lit: isNight ? 0.6 : 0,
              });
          },
        );
      }
    }
  });
}
