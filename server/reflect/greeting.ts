import {
  type Chat,
  type Language,
  mentionsSelfHarm,
  type Occasion,
  OCCASIONS,
} from '@muhasabah/core';

interface Greeting {
  salam: (name?: string) => string;
  openings: Record<Occasion | 'ordinary', string>;
  askDay: string;
  askIntention: (intention: string) => string;
}

const GREETINGS: Record<Language, Greeting> = {
  en: {
    salam: name => `Assalamu alaikum${name ? `, ${name}` : ''}.`,
    openings: {
      ordinary: 'Take a breath.',
      friday: 'A blessed Friday to you.',
      ramadan: 'Ramadan mubarak.',
      lastTenNights: 'The last ten nights are here.',
      eidAlFitr: 'Eid mubarak!',
      eidAlAdha: 'Eid al-Adha mubarak!',
      firstNightOfRamadan: 'Ramadan begins tonight. Ramadan mubarak!',
      mawlid: 'A blessed night of Mawlid to you.',
      regaib: 'A blessed Night of Raghaib to you.',
      israMiraj: "A blessed night of Isra Mi'raj to you.",
      midShaban: "A blessed night of Mid-Sha'ban to you.",
      nuzulAlQuran: 'A blessed night of Nuzul al-Quran to you.',
      laylatulQadr: 'It is the 27th night, when many seek Laylatul Qadr.',
      eveOfEidAlFitr: 'It is the eve of Eid al-Fitr. Eid mubarak!',
      eveOfEidAlAdha: 'It is the eve of Eid al-Adha. Eid mubarak!',
    },
    askDay: 'How was your day?',
    askIntention: intention =>
      `Your intention for today was “${intention}”. How did it go?`,
  },
  ms: {
    salam: name => `Assalamualaikum${name ? `, ${name}` : ''}.`,
    openings: {
      ordinary: 'Tarik nafas seketika.',
      friday: 'Salam Jumaat.',
      ramadan: 'Salam Ramadan.',
      lastTenNights: 'Sepuluh malam terakhir sudah tiba.',
      eidAlFitr: 'Selamat Hari Raya Aidilfitri!',
      eidAlAdha: 'Selamat Hari Raya Aidiladha!',
      firstNightOfRamadan: 'Malam ini malam pertama Ramadan. Salam Ramadan!',
      mawlid: 'Salam Maulidur Rasul.',
      regaib: 'Selamat menghayati Malam Raghaib.',
      israMiraj: 'Salam Israk dan Mikraj.',
      midShaban: 'Salam Nisfu Syaaban.',
      nuzulAlQuran: 'Salam Nuzul al-Quran.',
      laylatulQadr: 'Malam ini malam ke-27. Semoga anda bertemu Lailatulqadar.',
      eveOfEidAlFitr: 'Malam raya sudah tiba. Selamat Hari Raya Aidilfitri!',
      eveOfEidAlAdha: 'Malam raya sudah tiba. Selamat Hari Raya Aidiladha!',
    },
    askDay: 'Bagaimana hari anda tadi?',
    askIntention: intention =>
      `Niat anda untuk hari ini ialah “${intention}”. Bagaimana jadinya?`,
  },
  id: {
    salam: name => `Assalamualaikum${name ? `, ${name}` : ''}.`,
    openings: {
      ordinary: 'Tarik napas sejenak.',
      friday: 'Jumat berkah.',
      ramadan: 'Selamat menjalankan ibadah Ramadan.',
      lastTenNights: 'Sepuluh malam terakhir sudah tiba.',
      eidAlFitr: 'Selamat Idul Fitri!',
      eidAlAdha: 'Selamat Idul Adha!',
      firstNightOfRamadan: 'Ini malam pertama Ramadan. Marhaban ya Ramadan!',
      mawlid: 'Selamat memperingati Maulid Nabi.',
      regaib: 'Semoga Malam Raghaib ini penuh berkah.',
      israMiraj: 'Selamat memperingati Isra Mikraj.',
      midShaban: 'Semoga malam Nisfu Syakban ini penuh berkah.',
      nuzulAlQuran: "Selamat memperingati malam Nuzulul Qur'an.",
      laylatulQadr:
        'Ini malam ke-27. Semoga kamu dipertemukan dengan Lailatul Qadar.',
      eveOfEidAlFitr: 'Malam takbiran sudah tiba. Selamat Idul Fitri!',
      eveOfEidAlAdha: 'Malam takbiran sudah tiba. Selamat Idul Adha!',
    },
    askDay: 'Bagaimana harimu?',
    askIntention: intention =>
      `Niatmu untuk hari ini adalah “${intention}”. Bagaimana jadinya?`,
  },
  ar: {
    salam: name => `السلام عليكم${name ? ` يا ${name}` : ''}.`,
    openings: {
      ordinary: 'هذه لحظة للهدوء.',
      friday: 'جمعة مباركة.',
      ramadan: 'رمضان مبارك.',
      lastTenNights: 'نحن في العشر الأواخر.',
      eidAlFitr: 'عيد فطر مبارك!',
      eidAlAdha: 'عيد أضحى مبارك!',
      firstNightOfRamadan: 'هذه أولى ليالي رمضان. رمضان مبارك!',
      mawlid: 'الليلة ذكرى المولد النبوي الشريف.',
      regaib: 'الليلة ليلة الرغائب.',
      israMiraj: 'الليلة ذكرى الإسراء والمعراج.',
      midShaban: 'الليلة ليلة النصف من شعبان.',
      nuzulAlQuran: 'الليلة ذكرى نزول القرآن.',
      laylatulQadr: 'هذه ليلة السابع والعشرين، وفيها يتحرّى كثيرون ليلة القدر.',
      eveOfEidAlFitr: 'الليلة ليلة العيد. عيد فطر مبارك!',
      eveOfEidAlAdha: 'الليلة ليلة العيد. عيد أضحى مبارك!',
    },
    askDay: 'كيف كان يومك؟',
    askIntention: intention =>
      `كانت نيتك لهذا اليوم «${intention}». كيف سار الأمر؟`,
  },
  tr: {
    salam: name => `Selamünaleyküm${name ? ` ${name}` : ''}.`,
    openings: {
      ordinary: 'Derin bir nefes al.',
      friday: 'Hayırlı cumalar.',
      ramadan: 'Hayırlı Ramazanlar.',
      lastTenNights: 'Son on gecedeyiz.',
      eidAlFitr: 'Ramazan Bayramın mübarek olsun!',
      eidAlAdha: 'Kurban Bayramın mübarek olsun!',
      firstNightOfRamadan: "Bu gece Ramazan'ın ilk gecesi. Hayırlı Ramazanlar!",
      mawlid: 'Mevlid Kandilin mübarek olsun.',
      regaib: 'Regaib Kandilin mübarek olsun.',
      israMiraj: 'Miraç Kandilin mübarek olsun.',
      midShaban: 'Berat Kandilin mübarek olsun.',
      nuzulAlQuran: "Bu gece Kur'an'ın indirilişini anıyoruz.",
      laylatulQadr: 'Kadir Gecen mübarek olsun.',
      eveOfEidAlFitr: 'Yarın bayram. Ramazan Bayramın mübarek olsun!',
      eveOfEidAlAdha: 'Yarın bayram. Kurban Bayramın mübarek olsun!',
    },
    askDay: 'Günün nasıl geçti?',
    askIntention: intention =>
      `Bugün için niyetin şuydu: “${intention}”. Nasıl gitti?`,
  },
};

export const buildGreeting = ({
  language,
  name,
  occasions = [],
  skippedTopics = [],
  intention,
}: Chat): string => {
  const { salam, openings, askDay, askIntention } = GREETINGS[language];
  const rarest = OCCASIONS.findLast(occasion => occasions.includes(occasion));
  // No model reads `intention` here, and it may belong to a skipped topic.
  const question =
    intention && skippedTopics.length === 0 && !mentionsSelfHarm(intention)
      ? askIntention(intention)
      : askDay;
  return `${salam(name)} ${openings[rarest ?? 'ordinary']} ${question}`;
};
