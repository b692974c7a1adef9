export const settings = {
  general: 'General',
  reflection: 'Reflection',
  observance: 'Prayer and fasting',
  privacy: 'Privacy and data',
  quiet: 'Quiet mode',
  quietText: 'Hides points, the ring and the streak',
  address: 'Form of address in Arabic',
  addressForms: {
    none: 'Not set',
    masculine: 'Masculine',
    feminine: 'Feminine',
  },
};
