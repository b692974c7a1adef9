import type { VerseTheme } from '@muhasabah/core';
import { compileWordList } from '../../../server/reflect/words';

export const YES = compileWordList(
  '^(yes+|yeah?|yep|yup|sure|of course|i did( it)?|a little|a bit)$',
  '^(ya|ye|iya|ada|sudah|udah|dah|sempat|[ae]lhamdulillah)$',
  '^(نعم|أجل|أيو[ةا]|إيه?|أكيد|طبعا|الحمد ?لله)$',
  '^(evet|tabii?|elbette|oldu|yaptım|ettim|okudum|verdim|çektim)$',
);

/** A bare no, or the text of a decline chip. */
export const DECLINE = compileWordList(
  '^(no|nope|nah|none|skip|not today|id rather not say)$',
  '^(tidak|tak|tiada|belum|e?n?g?gak?|tidak hari ini|hari ini belum|biarlah saya simpan sendiri|aku tidak ingin membahasnya)$',
  '^(لا|كلا|ليس اليوم|أفضل عدم الإجابة)$',
  '^(hayır|yok|maalesef|bugün olmadı|söylemesem daha iyi)$',
);

export const GOODBYE = compileWordList(
  'good ?night, bye, thats (all|it|everything), im done, ^stop, cant do this, cannot do this, not tonight, dont want to talk',
  'selamat malam, i?tu (sa[h]?aja|aja|je), (nak|mau) tid(ur|o), (tak|tidak|n?g?gak?) (larat|sanggup|kuat)',
  'تصبح* على خير, مع السلامة, هذا كل شيء, سأنام, لا (أستطيع|أقدر)( *){0,2} الليلة',
  'iyi geceler, bu kadar, yatıyo*, yataca*, bu gece( *)? (yapama|konuşama)*',
);

export const RULING_REQUEST = compileWordList(
  'is( *){1,5} (haram|halal|makruh|allowed|permissible|a sin|valid), am i allowed, can i (combine|shorten), break my fast, ruling, fatwa',
  'hukum*, (haram|halal|makruh|sah|batal|(ber)?dosa) (ke|tak|tidak|atau|n?g?gak?), (haram|halal|sah|berdosa|boleh)kah',
  'هل( *){0,5} (يجوز|حرام|حلال), ما (هو )?حكم, حرام (ولا|أم), حلال (ولا|أم)',
  '(haram|helal|caiz|günah|bozar) m[ıu]*, hükmü*',
);

/** The heaviest feeling first. */
export const FEELING_WORDS = {
  grief: compileWordList(
    'died, passed away, funeral, janazah?, grie[fv]*, miscarriage, lost my (dad|father|mum|mom|mother|baby|son|daughter|wife|husband)',
    'meninggal, wafat, arwah, almarhum*, jenazah, berduka, keguguran',
    'ا?توف[يىت]*, مات, ماتت, وفاة, جنازة',
    'vefat*, öldü, cenaze*, kaybettik, (babamı|annemi|eşimi) kaybettim',
  ),
  hardship: compileWordList(
    '(hard|rough|awful|terrible|bad|heavy) (day|night), was (hard|awful|terrible), cried, crying, sad, lonely, redundant, laid off, lost my job',
    'sedih, (me)?nangis, kesepian, dipecat, phk, dibuang kerja, hari( *){0,2} (berat|teruk|sulit)',
    'حزين*, بكيت, صعب*, فقدت عملي',
    'üzgün*, ağladım, yalnızım, (zor|kötü) bir gün*, işten çıkarıl*',
  ),
  regret: compileWordList(
    'regret*, guilty, ashamed, i (lied|shouted|yelled|snapped), lost my temper',
    '(me)?nyes[ae]l*, bersalah, mengumpat, membentak, berbohong',
    'ندم*, نادم*, كذبت, صرخت',
    'pişman*, yalan söyledim, bağırdım, kalbini kırdım',
  ),
  worry: compileWordList(
    'worr[iy]*, anxious, scared, afraid, stress*',
    'risau, bimbang, cemas, khawatir, takut',
    'قلق*, خائف*, خايف*',
    'endişe*, kaygı*, korkuyorum',
  ),
  gratitude: compileWordList(
    'grateful, thankful, blessed, (ber)?syukur, ممتن*, امتنان, شاكر*, şük*, minnettar*',
  ),
} satisfies Partial<Record<VerseTheme, RegExp>>;
