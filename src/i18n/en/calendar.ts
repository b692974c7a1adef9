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
  today: 'Today',
  tonight: 'Tonight',
  afterSunset: 'After sunset',
  tomorrow: 'Tomorrow',
  inDays_one: 'In {{count, number}} day',
  inDays_other: 'In {{count, number}} days',
  daysAgo_one: 'Yesterday',
  daysAgo_other: '{{count, number}} days ago',
  dayUnit_one: 'day',
  dayUnit_other: 'days',
  eveningOf: 'Evening of {{date}}',
  current: 'Now',
  ramadanNight: 'Night {{night, number}} of Ramadan',
  nightHint: 'Tap a past night to read or write it.',
  written: 'Written',
  unwritten: 'No entry',
  upcoming: 'Upcoming dates',
  monthView: 'Month view',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  thisMonth: 'Back to this month',
  emptyMonth: 'No sacred dates fall in this month.',
  sighting: '{{calendar}}\nMoon sighting may shift a date by ±1 day.',
  corrected: '{{calendar}}, {{correction}}',
  inUse: {
    MY: "Malaysia's calendar (JAKIM)",
    ID: "Indonesia's calendar (Kemenag)",
    SG: "Singapore's calendar (MUIS)",
    BN: "Brunei's calendar",
    TR: "Türkiye's calendar (Diyanet)",
    PK: "Pakistan's calendar (estimated)",
    BD: "Bangladesh's calendar (estimated)",
    IN: "India's calendar (estimated)",
    MA: "Morocco's calendar (estimated)",
    ummAlQura: 'Umm al-Qura calendar',
  },
  settings: 'Calendar settings',
  showAll: 'Show all dates',
  showAllDetail: 'Also those not commonly observed in your country',
  correction: {
    title: 'Hijri date correction',
    note: 'If you follow a local sighting or another body, choose the Hijri date for the daytime of {{date}}. It applies only in {{country}}, and earlier months keep their dates.',
    fromSunset: 'From sunset: {{date}}',
    none: 'No correction',
    ahead_one: '{{count, number}} day ahead',
    ahead_other: '{{count, number}} days ahead',
    behind_one: '{{count, number}} day behind',
    behind_other: '{{count, number}} days behind',
  },
  names: {
    newYear: 'Islamic New Year',
    tasua: "Tasu'a",
    ashura: 'Ashura',
    mawlid: 'Mawlid',
    rajab: 'Start of Rajab',
    regaib: 'Night of Raghaib',
    israMiraj: "Isra Mi'raj",
    shaban: "Start of Sha'ban",
    midShaban: "Mid-Sha'ban",
    ramadan: 'Ramadan begins',
    nuzulAlQuran: 'Nuzul al-Quran',
    badr: 'Day of Badr',
    openingOfMakkah: 'Opening of Makkah',
    lastTenNights: 'The last ten nights',
    laylatulQadr: 'Laylatul Qadr',
    eveOfEidAlFitr: 'Eve of Eid al-Fitr',
    eidAlFitr: 'Eid al-Fitr',
    sixOfShawwal: 'Six days of Shawwal',
    dhulQadah: "Start of Dhul-Qa'dah",
    tenOfDhulHijjah: 'Ten days of Dhul-Hijjah',
    tarwiyah: 'Day of Tarwiyah',
    arafah: 'Day of Arafah',
    eidAlAdha: 'Eid al-Adha',
    firstTashriq: 'First day of Tashriq',
    secondTashriq: 'Second day of Tashriq',
    thirdTashriq: 'Third day of Tashriq',
  },
  eves: {
    firstNightOfRamadan: 'First night of Ramadan',
    eveOfEidAlFitr: 'Eve of Eid al-Fitr',
    eveOfEidAlAdha: 'Eve of Eid al-Adha',
  },
  eidGreetings: {
    eidAlFitr: 'Eid Mubarak',
    eidAlAdha: 'Eid Mubarak',
  },
  about: {
    newYear:
      "The first day of Muharram opens the Hijri year, which is counted from the Prophet's migration to Madinah. Some communities hold gatherings, while others do not mark it.",
    tasua:
      'The day before Ashura. Many Sunni Muslims fast on both days. For Shia Muslims it is one of the days of mourning for Karbala.',
    ashura:
      "Many Sunni Muslims fast on this day, recalling the rescue of Musa and his people. It is also the day Husayn, the Prophet's grandson, was killed at Karbala, which Shia Muslims keep as a day of mourning.",
    mawlid:
      "Many Muslims remember the Prophet's birth with blessings on him and readings from his life. Others do not observe it, and most Shia Muslims mark it on the 17th.",
    rajab:
      'Rajab is one of the four sacred months, and many begin to prepare for Ramadan in it. Scholars differ on acts of worship particular to this month.',
    regaib:
      "The eve of Rajab's first Friday, kept with prayer mainly in Türkiye and the Balkans. Scholars differ on its basis, and most other countries do not observe it.",
    israMiraj:
      "Recalls the Prophet's night journey from Makkah to Jerusalem and his ascent, when the five daily prayers were given. Its date is not certain, and Muslims differ on marking it.",
    shaban:
      'The month before Ramadan. The Prophet is reported to have fasted much of it, and many use it to get ready.',
    midShaban:
      'Many spend this night in prayer and asking forgiveness. Scholars differ on the reports about it, and some Muslims do not single it out.',
    ramadan:
      'The first day of the month of fasting, in which the Quran was revealed. Night prayers begin the evening before. Communities may start a day apart, by sighting or by calculation.',
    nuzulAlQuran:
      'Recalls the first revelation of the Quran, and is marked on this date mainly in Southeast Asia. Others place it in the last ten nights of Ramadan.',
    badr: 'The anniversary of the Battle of Badr, in the second year after the Hijrah. It is a date from history, which some recall in talks and lessons.',
    openingOfMakkah:
      'In the eighth year after the Hijrah, the Prophet entered Makkah and pardoned its people. It is a date from history, and reports differ on the exact day.',
    lastTenNights:
      'The closing nights of Ramadan begin, in which Laylatul Qadr is sought. Many pray and give more, and some stay in the mosque in retreat.',
    laylatulQadr:
      'The night on which the Quran was sent down. Its date is not known, and it is sought in the odd nights of the last ten. Many mark the 27th, and Shia Muslims the 19th, 21st and 23rd.',
    eveOfEidAlFitr:
      'The last day of Ramadan, its 29th or 30th. Many give zakat al-fitr by now, and in many places the takbir begins at sunset.',
    eidAlFitr:
      'The festival that ends Ramadan, with the Eid prayer in the morning, shared meals and visits to family. Communities may celebrate a day apart.',
    sixOfShawwal:
      'From the day after Eid, many fast six days of Shawwal, together or spread over the month. The schools differ on their timing and standing.',
    dhulQadah:
      'One of the four sacred months, and the one in which many pilgrims set out for the Hajj.',
    tenOfDhulHijjah:
      'The ten days that lead to Eid al-Adha begin. Many give more time to dhikr and charity, and some fast on the first nine.',
    tarwiyah:
      'The Hajj begins, as pilgrims go out to Mina. The local date can differ from the day in Makkah.',
    arafah:
      'Pilgrims stand in prayer at Arafah, and many Muslims elsewhere fast. The local date can differ from the day in Makkah, and scholars differ on which to follow.',
    eidAlAdha:
      "The festival of sacrifice recalls Ibrahim's devotion, with the Eid prayer and meat shared with family and those in need. Some follow the local date, and others the date in Makkah.",
    firstTashriq:
      'The first of three days after Eid al-Adha that are spent in eating, drinking and remembering Allah. Pilgrims stay at Mina.',
    secondTashriq:
      'The meals and the takbir of Eid continue. Many pilgrims leave Mina on this day, and others stay one more.',
    thirdTashriq:
      'The days of Eid close, and the last pilgrims leave Mina. The schools differ on whether the time for the sacrifice includes this day.',
  },
};
