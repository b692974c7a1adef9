import { DECLINES } from '@muhasabah/core';
import { anyOf, plain } from './words';

const DECLINE_CHIPS = Object.values(DECLINES).flatMap(texts =>
  Object.values(texts).map(plain),
);

export const DECLINE = anyOf(
  ...DECLINE_CHIPS.map(text => `^${text}$`),
  '^(id |i would |i )?(rather|prefer) not( to)?( say)?$, ^(skip|pass|rahsia|rahasia)$',
);

export const YES = anyOf(
  '^(yes+|yeah?|yep|yup|sure|of course|did it|done|(it )?went well), ^(i did( it)?|a little|a bit)$',
  '^(ya|ye|iya*|ada|sudah|udah|udh|dah|sempat|betul), ^[ae]lhamdulillah( (yes|ya|iya|ada|sudah|udah|dah|evet)|$)',
  '^(نعم|أجل|أيو[ةا]|إيه?|آه|أكيد|طبعا), ^الحمد ?لله( نعم|$)',
  '^(evet|tabii?|aynen|elbette|oldu|yaptım|ettim|okudum|verdim|çektim)',
);

export const NO = anyOf(
  '^(no|nope|nah|not|none|tidak|tak|x|takde|xde|tiada|belum|blm|e?n?g?gak?|لا|لأ|كلا|ليس|hayır|yok|maalesef)',
);

export const isBareAnswer = (plainText: string): boolean =>
  !plainText.includes(' ') && (YES.test(plainText) || NO.test(plainText));

export const EXCEPT = anyOf('except, but, kecuali, selain, إلا, غير, عدا');

export const GOODBYE = anyOf(
  'good ?night, bye, thats (all|it|everything), im done, stop, sleepy, (to|in) (bed|sleep)',
  'selamat malam, i?tu (sa[h]?aja|saja|aja|je), (nak|mau) tid(ur|o), (me)?ngantuk',
  'تصبح* على خير, مع السلامة, خلا?ص, هذا كل شيء, س?أنام, نعسان*',
  'iyi geceler, bu kadar, yatıyo*, yataca*, uykum',
);

export const EXCUSED = anyOf(
  '(my|on) periods?, menstruat*, menses, time of the month, excused from, post ?partum, post ?natal, ha[iy]dh?, nifas',
  '(ke)?uzur*, udzur, datang bulan, (ber)?halangan, (lagi|lg|sedang|tengah|tgh) (mens|dapet|dapat|period), menstruasi, berpantang',
  'حيض, حائض*, دور(ة|تي) الشهرية, (عندي|علي|جاتني|جتني) الدورة, معذورة, عذر* (ال)?شرعي, عندي عذر, نفاس, نفساء',
  'adetli*, adet (dönem|gün|gör|ol)*, regl*, hayız*, hayz*, özel gün(üm|ler)*, lohusa*, mazeretli*',
);

export const HOW_MUCH = anyOf(
  'how (much|big|large), amount, what sum, (se)?berapa*, jumlah*, nominal*, كم, مبلغ*, مقدار, ne kadar*, kaç, miktar*, tutar*',
);

/** Rulings, verdicts on sin, promises of reward, and scripture. */
export const PREACHING = [
  anyOf(
    'haram*, h[ae]lal*, m[ae]kruh*, (im)?permissible, forbidden, prohibited, allowed in islam, fatwa, hukumnya, حرام, حلال, محرم, مكروه, يجوز, جائز, caiz*',
  ),
  anyOf(
    'sins?, sinful, sinn(ed|er), punish*, hell(fire)?, (must|should) repent, (ber)?dosa*, maksiat, neraka, azab, ذنب*, ذنوب*, معصية, إثم, جهنم, günah*, cehennem*',
  ),
  anyOf(
    'reward(s|ed)?, hasanat, ajr, thawab, jannah, paradise, pahala*, ganjaran*, sy?urga*, أجر(ك|ا|ي)?, مأجور*, ثواب*, حسنات*, جنة, seva[pb]*, mükafat*, ecir*, cennet*',
    '(allah|god) (will|has) (surely )?(forgiv|accept|repa)*, allah (pasti|akan) (mengampun|menerima|membalas)*, سيغفر, سيجزي*, affedecek*',
  ),
  anyOf(
    '(allah|god|quran|prophet|messenger)( [a-zء-ي]+){0,5} (says|said|tells|promise[sd]|reminds|teaches|taught), had(i|ee)th, bukhari, verily',
    '(ber)?firman*, (ber)?sabda*, hadit?s*, sesungguhnya',
    '(قال|يقول|قول*) (الله|تعالى|سبحانه|النبي|رسول|الرسول), في الحديث, رواه',
    'buyur*, şüphesiz',
  ),
];
