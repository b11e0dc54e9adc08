import { label } from '../kit/atlas';
import { times } from '../kit/math';
import { paint } from '../kit/paint';
import type { Stage } from '../kit/stage';
import { CABLE } from './street';

const CREAM = paint.gloss(0xfcecc4);
const GREEN = paint.gloss(0x30a088);
const CHROME = paint.brass(0xd0d4dc);
const CHASSIS = paint.steel(0x40465c);
const GLASS = paint.litWindow(0xffc878);

function buildCab(s: Stage): void {
  for (const x of [-0.6, 0, 0.6]) {
    s.box([x, 1.76, -0.02], [0.58, 0.92, 0.06], paint.wood(0x7c5438));
    s.box([x, 1.8, 0], [0.5, 0.84, 0.04], GLASS);
    s.box([x, 2.38, 0], [0.52, 0.03, 0.06], CREAM);
  }
  s.rod([0, 1.8, 0.05], [0.16, 2.2, 0.05], 0.008, CABLE);
  s.box([0, 2.74, 0], [1.1, 0.42, 0.24], CREAM);
  s.sign([0, 2.95, 0.13], 0.95, label('桟橋ゆき', '#fff', '#283c78'), paint.litSign(0xffffff));
  s.sign([0.56, 1.2, 0.01], 0.42, label('101', '#fcecc4', '#0000'));
  s.sign([-0.55, 1.25, 0.01], 0.5, label('ワンマン', '#c83828', '#fff'));
  s.hoop([0, 1.2, 0.04], 0.17, 0.035, CHROME);
  s.blob([0, 1.2, 0.02], [0.16, 0.16, 0.08], paint.lamp(0xfff0c0, 1.8));
  s.lamp([0, 1.2, 0.9], 0xffd090, 1.5, 7, 0.45);
  s.box([0, 0.6, 0], [2.1, 0.13, 0.4], CHASSIS, { chamfer: 0.14 });
  times(9, (_, t) => s.rod([t * 1.6 - 0.8, 0.6, 0], [t * 1.6 - 0.8, 0.14, 0.25], 0.018, CHROME));
  for (const side of [-1, 1]) {
    s.blob([side * 0.7, 0.88, 0], [0.06, 0.06, 0.04], paint.gloss(0xf04828));
    s.rod([side * 1.1, 2.6, -0.2], [side * 1.42, 2.5, 0], 0.012, CABLE);
    s.box([side * 1.42, 2.22, 0], [0.14, 0.28, 0.03], CHASSIS);
    s.at([side * 1.075, 1.8, -0.175], { yaw: side * 0.785 }, () =>
      s.box([0, 0, 0], [0.34, 0.84, 0.03], GLASS),
    );
  }
}

/** The tram in service, 10 m long, with its front at the local origin facing +z. */
export function buildWorkingTram(s: Stage): void {
  s.box([0, 0.08, -5], [1.9, 0.6, 9], CHASSIS);
  s.box([0, 0.62, -5], [2.5, 1, 10], GREEN, { chamfer: 0.35 });
  s.box([0, 1.58, -5], [2.54, 0.08, 10.04], paint.gloss(0xe86838), { chamfer: 0.35 });
  s.box([0, 1.62, -5], [2.5, 1.3, 10], CREAM, { chamfer: 0.35 });
  s.blob([0, 2.98, -5], [1.3, 0.34, 5.08], paint.steel(0x9ca4b0), 0.4, 14);
  times(8, (i) => s.box([0, 1.8, -1.15 - i * 1.1], [2.53, 0.84, 0.9], GLASS));
  s.rod([0, 3.3, -2.5], [0, 5.9, -7], 0.03, CHASSIS);
  buildCab(s);
}
