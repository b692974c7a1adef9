// Written by `npm run generate:calendar`. Do not edit.

export const FIRST_TABLE_YEAR = 1443;

/** `longMonths` is hexadecimal, one bit a month from `firstDay` on: 1 for 30 days, 0 for 29. */
export const COUNTRY_TABLES = [
  {
    countryCode: 'MY',
    firstDay: '2021-08-10',
    longMonths:
      '556d2ad54db25d92ec95d4aea56d2ad555aa9b54b725752ba95b4ab5556aaad52da95d4aea4ed26d956aaab54baa5b52ba93b49b64d6a5b54a',
  },
  {
    countryCode: 'ID',
    firstDay: '2021-08-10',
    longMonths:
      '536aaad54da95b8aba95d4ada55aaab5556a9752b695751768b72a75535aa5d52da95d29e92ed26d52daa6b52b6a56d1b64b729752b695754a',
  },
  {
    countryCode: 'SG',
    firstDay: '2021-08-10',
    longMonths:
      '55ad2ad54db25d92ec96d4aea56d2ad555aa9b64b725752ba95b4ab5556aaad52da95d4aea4ed26d956aaab54baa5b52ba93b49b64daa5b54a',
  },
  {
    countryCode: 'BN',
    firstDay: '2021-08-10',
    longMonths:
      '535aaad54db25d92dc95d4aea56b2ad555aa9b54b725752768d74ab5535aa9d52ea96d4aea56d26d955aaad54daa5b52ba93749b64d695754a',
  },
  {
    countryCode: 'TR',
    firstDay: '2021-08-09',
    longMonths:
      'aab6556a9764b725752b6956caae556caad52da95d4aea4ed26d955aaab54b6a5b51b695749b54d6a9754b6a56d4ada55d25e92ec96d4ada95',
  },
  {
    countryCode: 'PK',
    firstDay: '2021-08-10',
    longMonths:
      '55b52bc55cb25d92ec96d4aea56d2ad555aa9b54b725752ba95b4ab5556aaad52da95d4aea4ed26d956aaab54baa5b52ba93b49b64d6a5b54a',
  },
] as const;
