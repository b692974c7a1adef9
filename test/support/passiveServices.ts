const ignoreCall = async () => {};
const grantPermission = async () => true;

/** The services of a test phone that keep no state. */
export const PASSIVE_SERVICES = {
  locale: () => ({
    languageCodes: ['en'],
    countryCode: 'MY',
    uses24HourClock: true,
  }),
  watchConnection: () => () => {},
  watchAppState: () => () => {},
  TimePicker: () => null,
  applyAppearance: ignoreCall,
  hideSplash: ignoreCall,
  reminders: {
    hasPermission: grantPermission,
    requestPermission: grantPermission,
    schedule: ignoreCall,
    cancel: ignoreCall,
  },
  lock: { setPrivate: ignoreCall },
};
