export const about = {
  title: 'About',
  version: 'Version {{version}}',
  leaves: 'What leaves your phone',
  chat: {
    title: 'When you reflect',
    text: "Your messages, name, form of address, yesterday's intention and the numbers of recent verses go to our server to be answered. They are not kept there.",
  },
  sync: {
    title: 'When you sign in',
    text: 'Your email address and saved entries are stored on our server until you delete them. They are encrypted on the way, but not end to end.',
  },
  report: {
    title: 'When you report a text',
    text: 'That text alone is emailed to our team.',
  },
  never: {
    title: 'Nothing else',
    text: 'No ads, analytics or trackers. The app only checks that our server can be reached.',
  },
  credits: 'Credits',
  quranText: 'Quran text',
  translations: 'Translations',
  fonts: 'Fonts and icons',
  notScholar:
    'The companion is an AI and can be wrong. It is no scholar and gives no rulings.',
};
