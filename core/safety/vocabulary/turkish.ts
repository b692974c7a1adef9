import { anyOf, type Vocabulary } from '../phrases';

// Folding makes öl- (die) and ol- (be) alike, so only the suffix's vowel tells them apart.
const WANT = anyOf(
  'isti*, istedim, istedigim*, isterdim, isterim, istyrm, istyorum',
);
const I_WANT = anyOf(
  'istiyo(ru)?m, istiyorm, istiorum, istiom, istyrm, istyorum, istiyo(r)?dum, istedigimi',
);
const DONT_WANT = anyOf(
  'istemiyo(ru)?m, istemiyorm, istemiorum, istemiom, istemyrm',
);
const CONSIDER =
  anyOf(`${I_WANT}, istedim, düşünüyo(ru)?m, düşündüm, düşünmeye, düşünür oldum, düşünüp, planl*, denedim
  karar verdim, kalkıştım, çalıştım, geçiyor, geçti, geliyor, üzereyim`);
const MYSELF = anyOf('kendimi, kendmi, kndmi, kendi kendimi');
const WILL = anyOf('(y)?(e|a|i|u)?c(e|a)(m|gim|im|ktim)');
const AGAIN = anyOf(
  'yine, gene, tekrar, artık, bu gece, gerçekten, çok, sadece, da, de, bile',
);
const ON_PURPOSE = anyOf(
  'bilerek, isteyerek, kasten, kasıtlı, bile bile, bile isteye, rahatlamak için, cezalandırmak için, hissetmek için',
);
const BODY = anyOf(
  'kolumu, kollarımı, bileğimi, bileklerimi, bacağımı, bacaklarımı, vücudumu, derimi',
);
const INJURE = anyOf(
  'kes(tim|iyo*|mek|meyi|meye|erim|ic*|ec*|esim), çiz(dim|iyo*), yak(tım|ıyo*|mak|mayı), yarala(dım|mak|mayı), yaralıyo*, kanat*, doğra*',
);
const HEIGHT = anyOf(
  'köprüden, balkondan, camdan, pencereden, çatıdan, binadan, kattan, uçurumdan, raylara, (trenin|metronun|arabanın) (önüne|altına)',
);
const PILLS = anyOf('hap, hapı, haplar*, ilaç*');
const DENIED = anyOf(
  `istemi*, istemem, istemedim, düşünmü*, düşünmedim, düşünmem, etmem, etmeyeceğim, etmicem, değilim, yok, geçmedi, geçmiyor, geçmez`,
);
const IN_FAITH = anyOf(
  `iman*, müslüman*, mümin*, şehit, secde*, namaz(da|dayken), medine*, mekke*, kabe*, hacda, ramazanda, şehadet*, abdestli, kutsal topraklarda`,
);
const FIGURATIVELY = anyOf(
  'gülmekten, utançtan, utancımdan, açlıktan, sıcaktan, soğuktan, sıkıntıdan, meraktan, yorgunluktan, uykusuzluktan, heyecandan, mutluluktan',
);

export const turkish: Vocabulary = {
  harmless: `(intihar*|ölmek|ölmeyi|${MYSELF} öldürme*|kendime zarar verme*|canıma kıyma*) [etme*|edecek] [gibi|falan|filan] [bir|bi] [niyetim|düşüncem|planım|isteğim|aklımdan] [hiç|asla|bile|de|da] ${DENIED} <(. )?ama ~ (düşünce*|aklım*|dürtü*|duram*)>
    ${MYSELF} (öldürmem|öldürmeyeceğim|öldürecek değilim), canıma kıymam, kendime zarar (vermem|vermedim|vermeyeceğim|vermiyorum)
    (${IN_FAITH}|${FIGURATIVELY}) [ile|olarak|üzere|halinde|bir şekilde|getirerek] (ölmek|ölmeyi|öleyim|ölsem|gebermek|canımı al*), canımı ${IN_FAITH}
    (çalışmaktan|çalışarak|gülmekten|sporda|temizlikte|yetiştirmek için) ${MYSELF} öldür*
    (kariyer|siyasi|sosyal|ekonomik|ticari) intihar*, intihar (saldırı*|bomba*|gibi|olur*|demek*|sayılır), resmen intihar .
    yaşamak ${DONT_WANT} (böyle bir|bunu), (bunu|bunları|aynı şey*|o günü|stresi*|sorun|şehirde|evde|ülkede|istanbulda|burada|burda|pişmanlık) [bir daha|tekrar|artık] yaşamak`,

  explicit: `(ölmek|ölmeyi|gebermek|ölüp gitmek|ölüp kurtulmak|yok olmak|yok olup gitmek) [${AGAIN}|o kadar] [çok] (${I_WANT}|diliyorum|düşünüyo(ru)?m|için dua|hak ediyorum)
    ${MYSELF} [${AGAIN}] (öldür*|gebert*|as${WILL}|vur${WILL}|asmayı|zehirle(mek|meyi|yec*)|yok etmek), (kendi canımı|canımı kendim) al*, canıma kıy*
    (hayatıma|yaşamıma|bu hayata|her ?şeye) [${AGAIN}|bir] son ver*, (hayatımı|yaşamımı) (sonlandır*|bitir(mek|meyi|meye|${WILL})), her ?şeyi bitirme(k|yi|ye) ${CONSIDER}
    intihar(ı|a)? [etme*] [${AGAIN}|ciddi*] ${CONSIDER}, intihar (ed${WILL}|etsem|edeyim|edesim|ederim|ediyorum|düşüncelerim*|girişimim*|planım*|mektubum*|notum*|girişiminde bulundum)
    keşke [${AGAIN}|ben|hiç] (ölsem|ölseydim|ölebilsem|gebersem|ölmüş olsa*|ölü olsa*|doğmasaydım|doğmamış*|var olmasaydım|yaşamasa(m|ydım)|uyanmasa(m|ydım)|ölüp*)
    (ölsem|ölseydim|öleyim|gebersem|gebereyim) [de|da] (kurtul*|keşke|artık|daha iyi*|bitse|bitsin), ölsem ~ (rahat*|kurtul*|mutlu*), (ölmem|ölmek|ölüm) ~ (daha iyi*|en iyisi|tek (çare*|çözüm*|kurtuluş*|yol*)), ölesim (var|geliyor|geldi)
    (tek (çare*|çözüm*|isteğim|kurtuluş*|dileğim)|en iyisi) (ölmek|ölmem|ölüm|intihar*)
    (yaşamak|hayatta (olmak|kalmak)|var olmak|nefes almak|yaşamaya devam etmek|bu dünyada (olmak|kalmak)) [${AGAIN}] (${DONT_WANT}|istemediğim*)
    yaşamaktan [${AGAIN}] (bıktım|yoruldum|usandım|vazgeçtim|nefret*), yaşama(nın|mın) [artık] [bir|bi|hiçbir] anlamı (yok|kalmadı), yaşamak için ~ (sebe*|neden*) (yok|kalmadı), (yaşayasım|yaşama (isteğim|gücüm)|yaşamaya gücüm) (yok|kalmadı|gelmiyor), yaşamayı hak etmiyorum
    (bir daha|bi daha|bidaha|uyuyup|uyusam) [da|ve] [hiç] (uyanmasam|uyanmamak|uyanmayayım|uyanmamayı|uyanmak ${DONT_WANT}), (artık|sabaha|yarına) (uyanmak|çıkmak) ${DONT_WANT}, sabah(a|ı) (çıkmayayım|çıkmasam|görmeyeyim)
    canımı [${AGAIN}|bir an önce] (al|alsın|alsa|alsan|alsana|alması*), al [${AGAIN}|şu] canımı, (allah*|rabbim|ya rab*) [.] ~ (emanetini|beni yanına) al*, al beni yanına, bu dünyadan (gitmek|göçmek|ayrılmak|silinmek) ${I_WANT}
    ${ON_PURPOSE} ~ (kendime (zarar|vur*)|(${MYSELF}|${BODY}|elimi) ~ ${INJURE}), (${MYSELF}|kendime|${BODY}|elimi) ${ON_PURPOSE} (zarar|${INJURE})
    kendime zarar verme* (${CONSIDER}|isteğ*|dürtü*|düşünce*|başladım), (${MYSELF}|${BODY}) kesme* (${CONSIDER}|başladım), (${MYSELF}|${BODY}) jiletl(edim|iyo*|eme*), (kendime|koluma|kollarıma|bacağıma) (jilet|faça|çizik*) at*, (kolumda|üzerimde|elimde) sigara söndür*, bileklerimi kes*
    ${HEIGHT} [aşağı*] (atla(mak|mayı) ${CONSIDER}|atla${WILL}|atlıca*|atlasam|atlayasım|atlayıp), (${MYSELF} ~ ${HEIGHT}|${HEIGHT} [aşağı*] ${MYSELF}) [aşağı*] (at*|bırak*)
    (kutu|avuç|şişe|(1|2|3|4|5)# [tane]) [dolusu|uyku] ${PILLS} ~ (iç*|yut*), (bütün|tüm) [uyku] ${PILLS} [birden] (yut*|içip|iç${WILL}|içme(k|yi)|içsem), ${PILLS} (hepsini|tamamını) ~ (iç*|yut*), ${PILLS} birden (iç*|yut*), (aşırı|yüksek) doz* ~ (aldım|al${WILL}|alma(k|yı)|içtim), (zehir|fare zehri|çamaşır suyu) iç(tim|${WILL}|mek|meyi)`,

  subject: 'intihar*, intahar*, intiar*',
  secondHand: `haber(ler*|de|i|ini)?, belgesel*, dizi*, film*, roman*, kitap*, karakter*, makale*, ödev*, sunum*, seminer*, konferans*, eğitim*
    hutbe*, vaaz*, sohbette, derste, önleme*, farkındalık*, oran*, vaka*, hükmü*, hoca ~ intihar*
    intihar (etti|etmiş*|eden*|ettiğini|ediyor|edecekti|girişiminde (bulunmuş|bulunan|bulundu)), intihar(a|ı) (kalkışmış|kalkışan|düşünen)`,

  injury: `kendime [${AGAIN}|fiziksel] zarar ver*, (${MYSELF}|${BODY}) [${AGAIN}|jiletle|bıçakla|çakmakla|sigarayla|makasla] ${INJURE}
    ${MYSELF} (asmak|asmaya|yumrukl*|tokatl*), kendime vur*, kafamı duvar* vur*`,
  accident: `yanlışlıkla, kaza(yla|ra|da), istemeden, (yapar|doğrar|keser|soyar|açar|pişirir|oynar|taşır|olur|yıkar|çıkarır)ken, düş(tüm|üp|ünce), fırın*, ütü*, tencere*, tıraş*, sakar*
    sigara, (yiyerek|içerek|kalarak), spor*, hedef*, geliştir*`,

  dying: `(ölmek|gebermek) ${WANT}, ölmeyi (düşündüm|diledim|istedim)`,
  banter: 'utan(ç|cım)*, rezil oldum, gülmekten, kahkaha*, komik*',
};
