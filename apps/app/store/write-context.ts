import type { WriteContext } from '@tidelock/shared';
import type { Services } from '../services';

export function createWriteContext({ clock, device }: Services): WriteContext {
  return { nowMs: clock.getSample().wallMs, writeId: device.createUniqueId() };
}
