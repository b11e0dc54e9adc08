import { nanoid } from '@reduxjs/toolkit';
import type { Clock } from '../services';

const processId = nanoid();

export const systemClock: Clock = {
  getSample: () => ({ wallMs: Date.now(), monotonicMs: performance.now(), processId }),
};
