const OFFSET_KEY = 'dev:clockOffset';

export const devNow = (): Date =>
  new Date(Date.now() + Number(localStorage.getItem(OFFSET_KEY)));

/** The clock runs on from the given moment, in every page of this browser. */
export const setDevClock = (moment: Date): void =>
  localStorage.setItem(OFFSET_KEY, String(moment.getTime() - Date.now()));
