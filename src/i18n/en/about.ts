export const about = {
  title: 'About',
  version: 'Version {{version}}',
  leaves: 'What leaves your phone',
  chat: {
    title: 'When you reflect',
    text: "Your messages, name, form of address, language, yesterday's intention, the night's occasions, whether it is last night, the topics to skip and the numbers of recent verses go to our server to be answered. They are not kept there.",
  },
  sync: {
    title: 'When you sign in',
    text: 'Your email address, saved entries and preferences are stored on our server until you delete them. With end-to-end encryption on, only you can read the entries and preferences.',
  },
  report: {
    title: 'When you report a text',
    text: 'That text alone is emailed to our team.',
  },
  never: {
    title: 'No tracking',
    text: 'No ads, analytics or trackers. The app checks that our server can be reached, which shows the server your network address.',
  },
  credits: 'Credits',
  quranText: 'Quran text',
  translations: 'Translations',
  fonts: 'Fonts and icons',
  notScholar:
    'The companion is an AI and can be wrong. It is no scholar and gives no rulings.',
  privacyPolicy: 'Privacy policy',
  contact: 'Contact us',
};
