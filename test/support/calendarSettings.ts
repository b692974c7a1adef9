export const createCalendarSettings = (countryCode, overrides = {}) => ({
  countryCode,
  hijriCorrections: [],
  showsAllSacredDates: false,
  ...overrides,
});
