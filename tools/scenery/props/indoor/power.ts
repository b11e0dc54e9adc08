import { mul } from '../../kit/math';
import { MATERIALS, paint, type Paint } from '../../kit/paint';
import { Stage } from '../../kit/stage';

/** Returns how `coat` looks without electricity, or null if it is light only. */
function getUnpoweredPaint(coat: Paint): Paint | null {
  switch (MATERIALS[coat.material]) {
    case 'beam':
      return null;
    case 'pool':
      return paint.floor(0x48b0e0);
    case 'deep':
      // The sea outside the Sounder hall is visible only by floodlight.
      return paint.glow(0x0c2860);
    case 'glow':
    case 'lamp':
      return { material: MATERIALS.indexOf('gloss'), colour: mul(coat.colour, 0.6) };
    case 'litWindow':
      return paint.window(0);
    case 'litSign':
      return { material: MATERIALS.indexOf('sign'), colour: mul(coat.colour, 0.55) };
    default:
      return coat;
  }
}

/** Calls `build` with a view of `s` on which lamps, screens, holograms and beams are switched off. */
export function buildWithoutPower(s: Stage, build: (unpowered: Stage) => void): void {
  const unpowered: Stage = Object.create(s);
  unpowered.face = (corners, coat, isHologram) => {
    const unpoweredCoat = getUnpoweredPaint(coat);
    if (unpoweredCoat && !isHologram) Stage.prototype.face.call(unpowered, corners, unpoweredCoat);
  };
  s.unlit(() => build(unpowered));
}
