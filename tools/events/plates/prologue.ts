import { MOONRISE } from './moonrise';

export const PROLOGUE_PLATES = {
  moonrise: MOONRISE,
};
