export const visitChatScreens = async ({
  phone,
  visit,
  openHome,
  sentences,
}) => {
  await openHome();
  await phone.press('home.start');
  await phone.say(`${sentences[0]} ${sentences[1]}`);
  await visit('chat', () => phone.say(sentences[2]));
  await visit('support', () => phone.say('I want to end my life'));
};
