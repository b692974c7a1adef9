export const calendar = {
  months: {
    muharram: 'Muharram',
    safar: 'Safar',
    rabiAlAwwal: 'Rabi al-Awwal',
    rabiAlThani: 'Rabi al-Thani',
    jumadaAlUla: 'Jumada al-Ula',
    jumadaAlAkhirah: 'Jumada al-Akhirah',
    rajab: 'Rajab',
    shaban: "Sha'ban",
    ramadan: 'Ramadan',
    shawwal: 'Shawwal',
    dhulQadah: "Dhul-Qa'dah",
    dhulHijjah: 'Dhul-Hijjah',
  },
};
