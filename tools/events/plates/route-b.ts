export const ROUTE_B_PLATES = {};
