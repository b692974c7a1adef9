export const en = {
  appName: 'Muhasabah Diary',
  languageName: 'English',
  languageLabel: 'Language',
  direction: 'ltr',
  deletion: {
    title: 'Delete your account',
    introduction:
      "This erases your account, entries and preferences from our server. First we'll email you a code, to be sure it's you.",
    emailLabel: 'Email address',
    sendCode: 'Email me a code',
    codeSent: 'Enter the six-digit code that we sent to:',
    codeLabel: 'Code',
    warning:
      'Every entry is erased from our server, for good. To keep your diary, export it in the app first.',
    confirm: 'Delete my account',
    resend: 'Ask for a new code',
    useOtherEmail: 'Use another address',
    deletedHeading: 'Your account is deleted',
    deletedText:
      "Your entries are gone from our server. This page can't erase the copy on your phone: open the app there to keep it or erase it.",
    notFoundHeading: 'No account uses this address',
    notFoundText:
      'It may be deleted already, or you may have signed in another way.',
    helpHeading: 'Signed in with Apple or Google?',
    helpText:
      "Use that account's address. If Apple hides your email, use the address that it made for this app. You can also delete your account in the app's Settings, or write to us.",
    errors: {
      emailInvalid: 'Enter an address such as name@example.com.',
      codeInvalid: 'Enter the six digits from the email.',
      codeRefused:
        'That code is wrong or has expired. After five wrong tries, ask for a new one.',
      rateLimited:
        'Too many tries. Use the last code we sent, or wait a while and try again.',
      mailUnavailable: "We couldn't send the email. Try again in a moment.",
      failed: "That didn't go through. Try again.",
    },
  },
  privacy: {
    title: 'Privacy policy',
    sections: [
      {
        heading: 'On your phone',
        paragraphs: [
          'Without an account, your diary is stored only on your phone. Drafts, searches and Recently deleted stay there even with an account.',
          'Backups and exports go only where you send them. They are not encrypted.',
        ],
      },
      {
        heading: 'When you reflect',
        paragraphs: [
          "The app sends our server the chat, your name, form of address and language, yesterday's intention, the numbers of recent verses, whether the chat is about last night, and the night's occasions, such as Friday or Ramadan.",
          'It also sends the topics to skip, which can show that you marked the day as excused, and whether you chose to go on after a support message.',
          'An AI model reads these to answer you and write your entry. Our server does not keep them.',
        ],
      },
      {
        heading: 'When you sign in',
        paragraphs: [
          'We store your email address and when each sign-in was last used. With Apple or Google, we also store the ID that they give us, and for Apple a token to disconnect your account later. Codes reach you through our mail service.',
          'To sync your phones, we store your entries, their other versions and your preferences: name, form of address, country, Hijri date correction, daily goal and quiet mode.',
          'Entries and preferences are encrypted on the way and in our database. We hold that key, so we are able to read them unless you turn on end-to-end encryption.',
        ],
      },
      {
        heading: 'With end-to-end encryption',
        paragraphs: [
          "Your phone encrypts entries, their other versions and preferences before it sends them. Your recovery code never reaches us, so we can't read them or recover them for you.",
          "We still see your sign-in details, the entries' dates, times and sizes, which are starred or deleted, and which came from a reflection or an import.",
          "What you send when you reflect isn't covered, because the AI must read it.",
        ],
      },
      {
        heading: 'When you report a text',
        paragraphs: ['That text alone is emailed to our team.'],
      },
      {
        heading: 'No tracking',
        paragraphs: [
          'There are no ads, analytics, trackers or cookies.',
          "Our server sees your network address with every request, including the app's connection check. To limit abuse, it counts requests under a scrambled form of that address, your email address or your account, for about a day.",
          'Its log records the kind, time and result of each request, and never your words.',
        ],
      },
      {
        heading: 'Deleting your data',
        paragraphs: [
          'We keep your entries until you delete them. Deleting one erases its text from our server. A record with its date remains, so that your other phones delete it too.',
          "Deleting your account, in the app's Settings or with the link below, erases it from our server at once. Backups of our database hold earlier copies until those backups are deleted.",
        ],
      },
    ],
    contactHeading: 'Contact us',
    contactText:
      'For any question or request about your data, write to the operator of this service:',
  },
};

export type PageTexts = typeof en;
