import { StyleSheet } from 'react-native';

/** Chips that stretch to fill each row. */
export const chipRowStyles = StyleSheet.create({
  group: { gap: 6 },
  chip: { flexGrow: 1, paddingHorizontal: 3 },
  wideChip: { flexGrow: 1, minWidth: '30%', paddingHorizontal: 6 },
});
