import { MACHINE_AMBIENCES } from './ambiences/machines.ts';
import { VOICE_AMBIENCES } from './ambiences/voices.ts';
import { WATER_AMBIENCES } from './ambiences/water.ts';
import { ALARM_CUES } from './cues/alarms.ts';
import { FOLEY_CUES } from './cues/foley.ts';
import { MACHINE_CUES } from './cues/machines.ts';
import { OUTDOOR_CUES } from './cues/outdoors.ts';
import { WHISTLE_CUES } from './cues/whistles.ts';

export const AMBIENCE_LOOPS = { ...WATER_AMBIENCES, ...VOICE_AMBIENCES, ...MACHINE_AMBIENCES };

export const STORY_CUES = {
  ...ALARM_CUES,
  ...MACHINE_CUES,
  ...FOLEY_CUES,
  ...OUTDOOR_CUES,
  ...WHISTLE_CUES,
};
