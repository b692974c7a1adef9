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
    },
    askDay: 'Günün nasıl geçti?',
    askIntention: intention =>
      `Bugün için niyetin şuydu: “${intention}”. Nasıl gitti?`,
  },
};

export const greetingFor = ({
  language,
  name,
  occasions,
  intention,
}: Chat): string => {
  const { salam, openings, askDay, askIntention } = GREETINGS[language];
  const rarest = OCCASIONS.findLast(occasion => occasions?.includes(occasion));
  const question =
    intention && !mentionsSelfHarm(intention)
      ? askIntention(intention)
      : askDay;
  return `${salam(name)} ${openings[rarest ?? 'ordinary']} ${question}`;
};
