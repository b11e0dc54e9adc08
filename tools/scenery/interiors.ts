import type { Picture } from './kit/types';
import { CHART_ROOM_ARCHIVE } from './places/archive';
import { BATHHOUSE_DAY, BATHHOUSE_NIGHT } from './places/bathhouse';
import { CHART_ROOM_DAY, CHART_ROOM_NIGHT } from './places/chart-room';
import { CLINIC_DAY, CLINIC_NIGHT, CLINIC_RAIN } from './places/clinic';
import { CRANK_ROOM_DAY, CRANK_ROOM_NIGHT, CRANK_ROOM_STORM } from './places/crank-room';
import { ITSUKI_ROOM_DAY, ITSUKI_ROOM_NIGHT } from './places/itsuki-room';
import { PUMP_HOUSE_DAY, PUMP_HOUSE_NIGHT } from './places/pump-house';
import {
  RADIO_BOOTH,
  RADIO_BOOTH_DARK,
  RADIO_BOOTH_DAY,
  RADIO_BOOTH_NIGHT,
} from './places/radio-booth';
import { SEA_HOUSE_SHALLOWS, SEA_HOUSE_SHELF } from './places/sea-house';
import { SEA_HOUSE_TRENCH } from './places/sea-house-trench';
import { SEA_LIBRARY_SHALLOWS } from './places/sea-library';
import { SEA_LIBRARY_SHELF } from './places/sea-library-shelf';
import { SEA_LIBRARY_TRENCH } from './places/sea-library-trench';
import { SOUNDER_HALL, SOUNDER_HALL_ALARM, SOUNDER_HALL_DARK } from './places/sounder-hall';
import { VALVE_PIT_LAMP, VALVE_PIT_STORM } from './places/valve-pit';

/** Indoor backgrounds, by file name. */
export const INTERIORS: Record<string, Picture> = {
  'bathhouse-day': BATHHOUSE_DAY,
  'bathhouse-night': BATHHOUSE_NIGHT,
  'chart-room-archive': CHART_ROOM_ARCHIVE,
  'chart-room-day': CHART_ROOM_DAY,
  'chart-room-night': CHART_ROOM_NIGHT,
  'clinic-day': CLINIC_DAY,
  'clinic-night': CLINIC_NIGHT,
  'clinic-rain': CLINIC_RAIN,
  'crank-room-day': CRANK_ROOM_DAY,
  'crank-room-night': CRANK_ROOM_NIGHT,
  'crank-room-storm': CRANK_ROOM_STORM,
  'itsuki-room-day': ITSUKI_ROOM_DAY,
  'itsuki-room-night': ITSUKI_ROOM_NIGHT,
  'pump-house-day': PUMP_HOUSE_DAY,
  'pump-house-night': PUMP_HOUSE_NIGHT,
  'radio-booth-dark': RADIO_BOOTH_DARK,
  'radio-booth-day': RADIO_BOOTH_DAY,
  'radio-booth-moon': RADIO_BOOTH,
  'radio-booth-night': RADIO_BOOTH_NIGHT,
  'sea-house-shallows': SEA_HOUSE_SHALLOWS,
  'sea-house-shelf': SEA_HOUSE_SHELF,
  'sea-house-trench': SEA_HOUSE_TRENCH,
  'sea-library-shallows': SEA_LIBRARY_SHALLOWS,
  'sea-library-shelf': SEA_LIBRARY_SHELF,
  'sea-library-trench': SEA_LIBRARY_TRENCH,
  'sounder-hall-alarm': SOUNDER_HALL_ALARM,
  'sounder-hall-dark': SOUNDER_HALL_DARK,
  'sounder-hall-lit': SOUNDER_HALL,
  'valve-pit-lamp': VALVE_PIT_LAMP,
  'valve-pit-storm': VALVE_PIT_STORM,
};
