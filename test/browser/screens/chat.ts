export const visitChatScreens = async ({
  phone,
  page,
  visit,
  openHome,
  sentences,
}) => {
  await openHome();
  await phone.press('home.start');
  await phone.say(`${sentences[0]} ${sentences[1]}`);
  await visit('chat', () => phone.say(sentences[2]));
  await visit('chat menu', () => phone.press('common.menu'));
  await visit(
    'report sheet',
    () => phone.press('chat.reportMessage'),
    'common.close',
  );
  await page.route('**/reflect/turn', route => route.abort());
  await visit('failed turn', () => phone.say(sentences[0]));
  await visit('support', () => phone.say('I want to end my life'));
};
