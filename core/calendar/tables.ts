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
      'a9b54bd25d52ba95b4ab6656d16e8b725754b5a55b29d92da95d4ada95ad2b693749b64d72ab5536c56e2ae9572ab5955ca5d52da55b2ad554',
  },
  {
    countryCode: 'BD',
    firstDay: '2021-08-10',
    longMonths:
      'aab555729794ba95b5336a56d1769372975535a95d49da2db15d4adaa5ad2b695751d68d72ab5536c96e2b725752b5a55d25d52ea55d2ad554',
  },
  {
    countryCode: 'IN',
    firstDay: '2021-08-10',
    longMonths:
      'a9b64b729792ba96b4b36a96d1770b749754b5a55d49da2db15d4adaa5ad2b695751d64eb2ab5636c96e2af15732b5a55ca5d52da55d2ad554',
  },
  {
    countryCode: 'MA',
    firstDay: '2021-08-10',
    longMonths:
      'a5ad2af14f927a96aab2d64ed16f0af2574ab5655b29752ba95b4ab5556caae52f29e54e6aaad62dc56e26f14f2a73553aa3d49ba4db25b54a',
  },
] as const;
