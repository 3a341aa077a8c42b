/**
 * Calls allowed for each function. The client limit is generous, because a mobile carrier puts
 * many shoppers behind one address, yet one client can use under 15% of the daily limit.
 */
export const RATE_LIMITS = {
  sortCategories: { name: 'sortCategories', clientHourlyLimit: 120, globalDailyLimit: 20_000 },
  geocodeIsrael: { name: 'geocodeIsrael', clientHourlyLimit: 600, globalDailyLimit: 100_000 },
};
