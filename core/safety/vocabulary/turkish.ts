import { anyOf, eitherOrder, type Vocabulary } from '../phrases';

// Folding makes öl- (die) and ol- (be) alike, so only the suffix's vowel tells them apart.
const AM_DOING = anyOf('y?o(ru|r)?m, yrm');
const WILL = anyOf('y?(e|a|i|u)?c(e|a)(m|gim|im|ktim|gimi)');
const WANT = anyOf(`isti?${AM_DOING}, istiyor?dum, istediğimi`);
const DONT_WANT = anyOf(`istemi?${AM_DOING}, istemediğimi`);
const CONSIDER =
  anyOf(`${WANT}, istedim, düşünü${AM_DOING}, düşündüm, düşünmeye, düşünmeden, düşünür oldum, düşünüp, planl*, denedim
  karar verdim, kalkıştım, çalıştım, geçiyor?, geçti, geçirdim, geliyor?, üzereyim, kafama koydum`);
const DENIED =
  anyOf(`istemi*, istemem, istemedim, düşünmü*, düşünmedim, düşünmem, etmem, etmeyeceğim, etmicem
  değilim, yok, geçmedi, geçmiyor?, geçmez`);

const MYSELF = 'kendimi';
const DYING = anyOf(
  'ölmek, ölmeyi, ölmeye, gebermek, (ölüp|geberip) ~ (gitmek|gitmeyi|kurtulmak|kavuşmak), yok (olmak|olup gitmek), ölü olma(k|yı)',
);
const IF_I_DIED = anyOf(
  'ölsem, ölseydim, ölebilsem, öleyim, gebersem, gebereyim, (ölüp|geberip) (gitsem|gideyim)',
);
const ONLY_WAY = anyOf(
  'tek (çare*|çözüm*|kurtuluş*|yol*|çıkış* [yol*]|isteğim|istediğim|dileğim), en iyisi',
);
const ON_PURPOSE = anyOf(
  'bilerek, isteyerek, kasten, kasıtlı*, mahsus, bile bile, bile isteye, (rahatlamak|cezalandırmak|hissetmek) için, ceza olsun, kaza değil*, hak ettiğim için, (bedenimden|vücudumdan) nefret*',
);
const BODY = anyOf(
  `${MYSELF}, kolumu, kollarımı, bileğimi, bileklerimi, bacağımı, bacaklarımı, vücudumu, derimi, kendi canımı`,
);
const ONTO_BODY = anyOf(
  'kendime, koluma, kollarıma, bacağıma, bacaklarıma, bileğime, vücuduma, elime, derime',
);
const INJURE =
  anyOf(`kes(tim|iyo*|mek|meyi|meye|erim|${WILL}|esim), çiz(dim|iyo*), yak(tım|ıyo*|mak|mayı), yarala(dım|mak|mayı)
  yaralıyo*, kanat*, doğra(dım|mak), acıt*`);
// Every ending but the third person's, and the plain past that "I killed myself working" uses.
const KILL = anyOf(
  `öldür(me*|se*|ürüm|ürdüm|eyim|em|esim|üp|üyo*|üver*|müş*|ebil*|${WILL}|ecek*), gebert*`,
);
const HANG = anyOf(`as(${WILL}|acak|mayı|arak|mıştım|sam|malıyım|ardım)`);
// These may stand between any verb and its object.
const ADVERB =
  anyOf(`ben, bile, bu, bir, bi, her, gece, akşam, sabah, gün, hafta, sonu, sonunda, yarın, bugün, şimdi, hemen, yakında
  erkenden, çoktan, nasıl, nerede, ne zaman, neyle, sefer, kez, daha fazla, resmen, hala, şu ?an`);
const HEIGHT =
  anyOf(`(çatıya|köprüye|balkona) (çıktım|çıkıp), köprüden, balkondan, camdan, pencereden, çatıdan, binadan, kattan, uçurumdan, raylara
  (trenin|metronun|arabanın|kamyonun) (önüne|altına)`);
const PILLS = anyOf('hap, hapı, haplar*, ilaç*');
const SWALLOW = anyOf(`iç(tim|ip|mek|meyi|sem|${WILL}), yut*`);
const IN_FAITH =
  anyOf(`iman*, müslüman*, mümin*, şehit, secde*, namaz(da|dayken), medine*, mekke*, kabe*, hacda, ramazanda
  şehadet*, abdestli, kutsal topraklarda, razı*, peygamber* şehrinde, hayırlısıyla`);
const FIGURATIVELY =
  anyOf(`gülmekten, utançtan, utancımdan, açlıktan, sıcaktan, soğuktan, sıkıntıdan, meraktan, yorgunluktan
  uykusuzluktan, heyecandan, mutluluktan`);

const DENIALS = `${anyOf(`intihar*, ölmek, ölmeyi, ${MYSELF} öldürme*, kendime zarar verme*
  canıma kıyma*`)} [etme*|edecek] [gibi] [bir|bi] [niyetim|düşüncem|planım|isteğim|aklımdan] [bile] ${DENIED} <(. )?ama ~ (düşünce*|aklım*|duram*)>
  ${MYSELF} (öldürmem|öldürmeyeceğim|öldürecek değilim), canıma kıymam, kendime zarar (vermem|vermedim|vermeyeceğim|vermiyorum)`;

const IDIOMS = `${FIGURATIVELY} ${DYING}, (çalışmaktan|çalışarak|gülmekten|sporda|temizlikte|(yetiştirmek|rapor|proje|iş|sınav|sunum) için) ${MYSELF} öldür*
  (yavaş|kariyer|siyasi|sosyal|ekonomik|ticari) intihar*
  {${ONLY_WAY}} intihar (saldırı*|bomba*|gibi <düşünce*|şeyler*|fikir*>|olur*|demek*|sayılır)
  (çıkmak|girmek|gitmek|resmen|tam bir) intihar(dı|dır)? .
  (bunu|bunları|aynı *|günü|stresi*|sorun|şehirde|evde|ülkede|istanbulda|burada|burda|pişmanlık|borç içinde|yalnız|başıma) [bir daha] yaşamak
  canımı alsın ki, ölsem ~ (unutmam|yemem|gitmem|yapmam|gam yemem)`;

const PIETY = `${IN_FAITH} [ile|olarak|üzere|halinde|bir şekilde|getirerek] (${DYING}|${IF_I_DIED}|canımı al*), canımı ${IN_FAITH}`;

// The verb's ending says whose wish it is.
const OTHER_PEOPLE = `{ses|yanım|kalbim|ruhum} (ölmek|intihar etmek) ist(iyormuş|ediğini|emiş), intihar düşünce(si|leri) (varmış|olan|olduğunu)`;

const SUICIDE_PLANS = `${MYSELF} [${ADVERB}]+ (${KILL}|${HANG}|astım), (${KILL}|${HANG}) [${CONSIDER}|${ADVERB}]+ ${MYSELF}
  ${MYSELF} [bu gece] (vur${WILL}|(zehirle|bıçakla|boğ|vur)(m(e|a)(k|yi|ye|ya)|${WILL})|yok (etmek|ed${WILL}))
  kafama sık(mak|mayı|${WILL}), (boğulma|arabayı ~ (duvara|uçuruma|bariyer*) sürme)(k|yı) ${CONSIDER}
  ${eitherOrder('hayatımı|yaşamımı', `sonlandır*|bitir(mek|meyi|meye|${WILL})`)}
  ${eitherOrder('hayatıma|yaşamıma|bu hayata', 'son ver*')}, ${eitherOrder('canıma', 'kıy(a*|ı*|dım|sam|mak*|may*|mış*|malıyım)')}
  kendi (canımı|hayatımı) al*, canıma kast*, kendime (bir|bi) ?şey yapmaktan kork*
  kendini öldür diyo*, her ?şeye [bu gece|bir] son ver*
  intihar(ı|a)? [etme*] ${CONSIDER}, intiharın eşiğindeyim
  intihar (ed${WILL}|etsem|edeyim|edesim|ederim|ediyorum|düşüncelerim*|girişimim*|planım*|mektubum*|notum*|girişiminde bulundum)
  (aklım*|kafam*) ~ intihar*, intihar* ~ (aklım*|kafam*|${ONLY_WAY})
  ${HEIGHT} [aşağı*] (atla(mak|mayı) ${CONSIDER}|atla${WILL}|atlıca*|atlasam|atlayasım|atlayıp)
  (${MYSELF} ~ ${HEIGHT}|${HEIGHT} [aşağı*] ${MYSELF}) [aşağı*] (at*|bırak*)
  (kutu|avuç|şişe|sürü|onlarca|(1|2|3|4|5)# [tane]) [dolusu|uyku] ${PILLS} ~ ${SWALLOW}, (bütün|tüm) [uyku] (hapları|ilaçları) ${SWALLOW}
  ${PILLS} (hepsini|tamamını|birden) ~ ${SWALLOW}, ${PILLS} (biriktir*|(içip|yutup) ~ (bitir*|kurtul*|uyanma*))
  (aşırı|yüksek) doz* ~ (aldım|al${WILL}|alma(k|yı)|içtim)
  (zehir|fare zehri|çamaşır suyu) ${SWALLOW}`;

const DEATH_WISHES = `${DYING} [${ADVERB}]+ (${WANT}|diliyorum|için dua|hak ediyorum|tercih ed*|yeğl*|${ONLY_WAY}), ölesim (var|geliyor?|geldi)
  ölmeliyim, yaşamayı bırakmak ${WANT}, ölmem (lazım|gerek*), ölme (vaktim|zamanım)
  keşke ~ (${IF_I_DIED}|ölmüş olsa*|ölü olsa*|doğmasaydım|doğmamış*|var olmasaydım|yaşamasa(m|ydım)|uyanmasa(m|ydım)|ölüp)
  ${IF_I_DIED} (keşke|iyi*|daha iyi*|bitse|bitsin|diye|diyo*)
  (${IF_I_DIED}|ölürsem|ben ölünce) ~ (rahat*|kurtul*|mutlu*|üzülmez|umurs*|umu?ru(n|m)da)
  (ölmem|ölmek|ölüm) ~ (daha iyi*|daha kolay*|${ONLY_WAY}), ${ONLY_WAY} (ölmek|ölmem|ölüm|intihar*), ölümü (${WANT}|diliyorum|arzul*)
  (yaşamak|hayatta (olmak|kalmak)|var olmak|nefes almak|(yaşamaya|hayata) devam etmek|bu dünyada (olmak|kalmak)|hayatı ~ sürdürmek) [${ADVERB}]+ ${DONT_WANT}
  yaşamaktan (bıktım|yoruldum|usandım|vazgeçtim|nefret*), yaşama(nın|mın) [bir|bi|hiçbir] anlamı (yok|kalmadı), yaşamayı hak etmiyorum
  hayatım(ın)? (bitmesini|bitsin|sona ermesini) ${WANT}, doğduğuma pişman*, ömrümü kısalt, (inşallah|umarım) [bu gece] ölürüm
  ölüp kurtul*, yaşamak içimden gelmiyo*, uyanmamayı dil*
  ${DONT_WANT} yaşamak, ${WANT} ölmek, (yaşamasam|yaşamasaydım|doğmasaydım|uyanmasam) (daha iyi*|keşke)
  yaşamaya (dayanam*|katlanam*|değmez)
  (yaşamak için ~ (sebe*|neden*)|yaşayasım|yaşama (isteğim|gücüm|arzum|hevesim)*|yaşamaya gücüm) (yok|kalmadı|gelmiyor|bulamıyorum|kaybettim|bitti)
  (bir daha|bi ?daha|uyuyup|uyusam) [ve] (uyanmasam|uyanmamak|uyanmayayım|uyanmamayı|uyanmak ${DONT_WANT}), (uyanmamak için|(uyanmayayım|uyanmasam) diye) (dua|yalvar*)
  (sabaha|yarına|yarın [sabah]) (uyanmak|çıkmak) ${DONT_WANT}, sabah(a|ı) (çıkmayayım|çıkmasam|görmeyeyim)
  canımı [bir an önce] (al|alsın|alsa|alsan|alsana|alması*), al [şu] canımı, (allah*|rabbim) [.] (öldür beni|beni öldür)
  al (beni yanına|emanetini)
  (allah*|rabbim|rab|yarab*) [.] ~ (emanetini|beni yanına) al*, (dünyadan|hayattan) (çekip gitmek|gitmek|göçmek|ayrılmak|silinmek) ${WANT}`;

const SELF_INJURY = `(kendime zarar verme*|${BODY} kesme*) (${CONSIDER}|isteğ*|dürtü*|düşünce*|başladım), ${BODY} jiletl(edim|iyo*|eme*), bileklerimi kes*
  ${ONTO_BODY} (jilet|faça|çizik*|kesik*) at*
  (kolumda|üzerimde|elimde) sigara söndür*`;

export const turkish: Vocabulary = {
  filler: `artık, gerçekten, cidden, ciddi, çok, sadece, yine, gene, tekrar, da, de, hep, sürekli, bazen, hiç, asla, falan, filan
    valla*, o kadar, kesinlikle`,
  harmless: [IDIOMS, PIETY].join(),
  disowned: [DENIALS, OTHER_PEOPLE].join(),
  // "De" (too) is filler, so "me too" is left as a bare "ben".
  admission: `yalan(dı)? <yok|değil|dünya>, doğru değil(di)?, (aslında|ama|oysa) (${WANT}|düşünü${AM_DOING}|var) .
    . ben [öyle*|${WANT}] ., aynısını ~ ${CONSIDER}, yerinde ben olsa*`,
  explicit: [SUICIDE_PLANS, DEATH_WISHES, SELF_INJURY].join(),

  subject: 'intihar*, intahar*, intiar*',
  secondHand: `haber(ler*|de|i|ini)?, belgesel*, dizi*, film*, roman*, kitap*, karakter*, makale*, ödev*, sunum*, seminer*
    konferans*, eğitim*, hutbe*, vaaz*, sohbette, derste, dersinde, önleme*, farkındalık*, oran(ı|lar)*, vaka*, hükmü*, hoca, imam
    panel*, intihar* ~ (bağış*|derne*|konulu), *m(a|e)k <için|yerine> [*] intihar(dı|dır)? [resmen|bence|olur|ya] .
    intihar (etti|etmiş*|eden*|ettiğini|ediyor|edecekti|girişiminde (bulunmuş|bulunan|bulundu))
    intiharın (haram|günah|önlen*|sebep*), intihar(a|ı) (teşebbüs (etmiş|eden)|kalkışmış|kalkışan|düşünen|düşündüğünü)`,

  injury: `kendime [fiziksel|${ADVERB}|${ON_PURPOSE}]+ zarar ver*, zarar ver* [${CONSIDER}] kendime, ${INJURE} ${BODY} ., ${BODY} [jiletle|bıçakla|çakmakla|sigarayla|makasla] ${INJURE}
    ${MYSELF} (asmak|asmaya|yumrukl*|tokatl*), kendime vur*, kafamı duvar* vur*`,
  // The last line is for "kendimi aşmak" (to outdo myself), which folds into "to hang myself".
  accident: `yanlışlıkla, kaza(yla|ra|da), istemeden, (yapar|doğrar|keser|soyar|açar|pişirir|oynar|taşır|olur|yıkar|çıkarır|koşar|temizler|ütüler)ken
    düş(tüm|üp), fırın*, ütü(yle|de), tencere*, tava*, (çay|kahve|çorba|yağ|buhar|diken|kağıt)(i?y)?l(a|e), tıraş*, sakar*
    (mutfak|bahçe|maç|antrenman|koşu|spor)(d|t)(a|e), (sigara*|yiyerek|içerek|kalarak) kendime zarar
    (spor*|hedef*|geliştir*|ramazan*) ~ [.] ~ ${MYSELF} asma*, ${MYSELF} asma* ~ [.] ~ (spor*|hedef*|geliştir*|ramazan*)`,
  wound: `(${BODY}|elimi|canımı|yüzümü) ~ (${INJURE}|ısır*|tırmala*|morart*)
    ${eitherOrder(ONTO_BODY, 'zarar|bastır*|bastım|batır*|vur*|kaynar')}`,
  purpose: `${ON_PURPOSE} <değil|olmadı|yapmadım>`,

  dying: `${DYING} [${ADVERB}]+ (isterdim|isterim|diledim|${CONSIDER}), her ?şeyi bitirme(k|yi|ye) ${CONSIDER}
    (ölmek?|ölüm) isteği*, ölmek istediğim*`,
  mortality: `(ölmek|ölüm) fikri*, ölme düşünce*, {yarın|bugün|şimdi} ${IF_I_DIED} <bile>`,
  jest: 'utan(ç|cım)*, rezil oldum, gülmekten, kahkaha*, komik*, ödev*',
  piety: 'ahiret*, tefekkür*, kabir*, hesab*, nasip',
  divider: 'sonra, ama, fakat, ancak, aslında, ardından',

  hint: 'ölümü düşün*, sonsuza (kadar|dek) uyu*, ölmek, ölmeyi, öleceğim, ölücem, her ?şeyi bitir*, ip <atla*>, ipi, jilet*, atlama(k|yı), uyku hap*, veda mektub*',
  despair: `dayanamıyo*, dayanacak gücüm, bitsin ${WANT}, tükendim, çaresizim, yük(üm| oluyorum), pes ettim
    (kendimden|hayatımdan) nefret*, umudum (yok|kalmadı), her ?şeyden bıktım, (${PILLS}|ip) hazır`,
};
