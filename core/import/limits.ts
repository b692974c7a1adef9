export const FILE_LIMITS = {
  /** One JSON or CSV file, or all those in an archive once unpacked. */
  textBytes: 100_000_000,
  /** The file library's reads on Android take a 32-bit position. */
  archiveBytes: 2_000_000_000,
  /** One entry's JSON or CSV row, in UTF-16 units. Ours is about 2,500,000 with every version full. */
  itemLength: 4_000_000,
  jsonDepth: 64,
} as const;
