import { FESTIVAL } from './festival';

export const ROUTE_C_PLATES = {
  festival: FESTIVAL,
};
