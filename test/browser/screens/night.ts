export const visitNightScreens = async ({
  phone,
  visit,
  openHome,
  pressRow,
  sentences,
}) => {
  await visit('home', openHome);
  await visit(
    'points',
    () => phone.row(phone.t('home.ofGoal', { count: 100 })).click(),
    'common.close',
  );
  await visit('by-hand', () => pressRow('home.writeTonight'), 'common.back');
  await visit('summary', () => phone.reachSummary(sentences.join(' ')));
  await visit('deed', () => phone.press('entry.addDeed'), 'common.close');
  await visit(
    'confirmation',
    () => phone.press('chat.discard'),
    'common.discard',
  );
};
