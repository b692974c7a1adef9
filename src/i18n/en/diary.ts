export const diary = {
  empty: "No entries yet — start tonight's reflection.",
  goHome: 'Go to tonight',
  deviceCopy: '{{date}} (device)',
  unreadable_one:
    "{{count, number}} entry couldn't be read. It is still on this phone.",
  unreadable_other:
    "{{count, number}} entries couldn't be read. They are still on this phone.",
  search: 'Search',
  searchHint: 'Search your diary',
  filter: 'Filter by category',
  noMatch: 'Nothing found. Try another word or category.',
};
