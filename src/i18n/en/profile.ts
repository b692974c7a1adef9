export const profile = {
  tagline: 'Five quiet minutes each night, to see the good in your day.',
  begin: 'Begin',
  name: 'Your name',
  nameMissing: "Enter the name you'd like to be called.",
  language: 'Language',
  country: 'Country',
  countrySearch: 'Search countries',
  countryNone: 'No country matches. Try another spelling.',
  reminderTime: 'Reminder time',
  theme: 'Theme',
  themes: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  dailyGoal: 'Daily goal',
};
