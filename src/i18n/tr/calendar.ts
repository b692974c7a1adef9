import type { calendar as english } from '../en/calendar';
import type { Translation } from '../translation';

export const calendar: Translation<typeof english, 'tr'> = {
  months: {
    muharram: 'Muharrem',
    safar: 'Safer',
    rabiAlAwwal: 'Rebiülevvel',
    rabiAlThani: 'Rebiülahir',
    jumadaAlUla: 'Cemaziyelevvel',
    jumadaAlAkhirah: 'Cemaziyelahir',
    rajab: 'Recep',
    shaban: 'Şaban',
    ramadan: 'Ramazan',
    shawwal: 'Şevval',
    dhulQadah: 'Zilkade',
    dhulHijjah: 'Zilhicce',
  },
  today: 'Bugün',
  tonight: 'Bu gece',
  afterSunset: 'Bu akşam',
  tomorrow: 'Yarın',
  inDays_one: '{{count, number}} gün kaldı',
  inDays_other: '{{count, number}} gün kaldı',
  daysAgo_one: 'Dün',
  daysAgo_other: '{{count, number}} gün önce',
  dayUnit_one: 'gün',
  dayUnit_other: 'gün',
  eveningOf: '{{date}} akşamı',
  current: 'Sürüyor',
  ramadanNight: "Ramazan'ın {{night, number}}. gecesi",
  nightHint: 'Okumak ya da yazmak için geçmiş bir geceye dokun.',
  written: 'Yazıldı',
  unwritten: 'Kayıt yok',
  upcoming: 'Yaklaşan günler',
  monthView: 'Ay görünümü',
  previousMonth: 'Önceki ay',
  nextMonth: 'Sonraki ay',
  thisMonth: 'Bu aya dön',
  emptyMonth: 'Bu ayda dinî gün veya gece yok.',
  sighting:
    '{{calendar}}\nHilalin görülmesine göre tarihler ±1 gün değişebilir.',
  corrected: '{{calendar}}, {{correction}}',
  inUse: {
    MY: 'Malezya takvimi (JAKIM)',
    ID: 'Endonezya takvimi (Kemenag)',
    SG: 'Singapur takvimi (MUIS)',
    BN: 'Brunei takvimi',
    TR: 'Diyanet takvimi',
    PK: 'Pakistan takvimi (tahminî)',
    BD: 'Bangladeş takvimi (tahminî)',
    IN: 'Hindistan takvimi (tahminî)',
    MA: 'Fas takvimi (tahminî)',
    ummAlQura: 'Ümmülkurâ takvimi',
  },
  settings: 'Takvim ayarları',
  showAll: 'Tüm günleri göster',
  showAllDetail: 'Ülkende yaygın olmayanlar da dâhil',
  correction: {
    title: 'Hicri tarih düzeltmesi',
    note: 'Yerel bir gözleme veya başka bir kuruma uyuyorsan {{date}} gündüzünün tarihini seç. Düzeltme yalnızca {{country}} için geçerlidir; önceki ayların tarihleri değişmez.',
    fromSunset: 'Gün batımından sonra: {{date}}',
    none: 'Düzeltme yok',
    ahead_one: '{{count, number}} gün ileri',
    ahead_other: '{{count, number}} gün ileri',
    behind_one: '{{count, number}} gün geri',
    behind_other: '{{count, number}} gün geri',
  },
  names: {
    newYear: 'Hicri Yılbaşı',
    tasua: 'Tâsûâ Günü',
    ashura: 'Aşure Günü',
    mawlid: 'Mevlid Kandili',
    rajab: 'Üç Ayların Başlangıcı',
    regaib: 'Regaib Kandili',
    israMiraj: 'Miraç Kandili',
    shaban: 'Şaban Ayının Başlangıcı',
    midShaban: 'Berat Kandili',
    ramadan: 'Ramazan Başlangıcı',
    nuzulAlQuran: "Kur'an'ın İndirilişi",
    badr: 'Bedir Gazvesi',
    openingOfMakkah: "Mekke'nin Fethi",
    lastTenNights: 'Son On Gece',
    laylatulQadr: 'Kadir Gecesi',
    eveOfEidAlFitr: 'Ramazan Bayramı Arefesi',
    eidAlFitr: 'Ramazan Bayramı',
    sixOfShawwal: 'Şevval Orucu',
    dhulQadah: 'Zilkade Ayının Başlangıcı',
    tenOfDhulHijjah: "Zilhicce'nin İlk On Günü",
    tarwiyah: 'Terviye Günü',
    arafah: 'Arefe Günü',
    eidAlAdha: 'Kurban Bayramı',
    firstTashriq: 'Kurban Bayramı 2. Gün',
    secondTashriq: 'Kurban Bayramı 3. Gün',
    thirdTashriq: 'Kurban Bayramı 4. Gün',
  },
  eves: {
    firstNightOfRamadan: "Ramazan'ın ilk gecesi",
    eveOfEidAlFitr: 'Ramazan Bayramı Gecesi',
    eveOfEidAlAdha: 'Kurban Bayramı Gecesi',
  },
  eidGreetings: {
    eidAlFitr: 'Bayramın mübarek olsun',
    eidAlAdha: 'Bayramın mübarek olsun',
  },
  about: {
    newYear:
      "Muharrem'in ilk günü, Peygamberimizin Medine'ye hicretini esas alan hicri yılı başlatır. Bazı topluluklar programlar düzenler, bazıları ise özel bir şey yapmaz.",
    tasua:
      "Aşure'den önceki gündür. Birçok Sünni Müslüman iki günü de oruçlu geçirir. Şiiler ve Aleviler için Kerbela matemi günlerindendir.",
    ashura:
      "Birçok Sünni Müslüman, Hz. Musa ile kavminin kurtuluşunu anarak oruç tutar. Hz. Hüseyin'in Kerbela'da şehit edildiği bu gün, Şiiler ve Aleviler için matem günüdür.",
    mawlid:
      "Birçok Müslüman, Peygamberimizin doğumunu salavatlarla ve hayatını okuyarak anar. Bazıları kutlamaz; Şiilerin çoğu ise ayın 17'sinde anar.",
    rajab:
      "Recep, dört haram aydan biri ve üç ayların ilkidir. Birçok kişi Ramazan'a hazırlanmaya başlar. Bu aya özel ibadetler konusunda âlimler farklı görüştedir.",
    regaib:
      "Recep ayının ilk cuma gecesidir; daha çok Türkiye'de ve Balkanlar'da ibadetle geçirilir. Dayanağı konusunda âlimler farklı görüştedir ve diğer ülkelerin çoğunda kutlanmaz.",
    israMiraj:
      "Peygamberimizin Mekke'den Kudüs'e gece yolculuğu ve beş vakit namazın farz kılındığı miracı anılır. Tarihi kesin değildir ve kutlanması konusunda farklı görüşler vardır.",
    shaban:
      "Ramazan'dan önceki aydır. Peygamberimizin bu ayda çokça oruç tuttuğu rivayet edilir; birçok kişi bu ayı hazırlıkla geçirir.",
    midShaban:
      'Birçok kişi bu geceyi dua ve tövbeyle geçirir. İlgili rivayetler konusunda âlimler farklı görüştedir; bazı Müslümanlar bu geceye özel bir şey yapmaz.',
    ramadan:
      "Kur'an'ın indirildiği oruç ayının ilk günüdür. İlk teravih bir önceki akşam kılınır. Gözleme veya hesaba göre başlangıç bir gün farklı olabilir.",
    nuzulAlQuran:
      "İlk vahyin gelişi, daha çok Güneydoğu Asya'da bu tarihte anılır. Başka görüşlere göre vahiy Ramazan'ın son on gecesinde başlamıştır.",
    badr: "Hicretin ikinci yılındaki Bedir Gazvesi'nin yıl dönümüdür. Sohbet ve derslerde anılan tarihî bir gündür.",
    openingOfMakkah:
      "Hicretin sekizinci yılında Peygamberimiz Mekke'ye girdi ve halkını affetti. Tarihî bir gündür; tam günü konusunda rivayetler farklıdır.",
    lastTenNights:
      "Kadir Gecesi'nin arandığı, Ramazan'ın son geceleri başlar. Birçok kişi namazını ve sadakasını artırır, bazıları camide itikâfa girer.",
    laylatulQadr:
      "Kur'an'ın indirildiği gecedir. Tarihi kesin bilinmez; son on gecenin tek sayılı olanlarında aranır. Birçok Müslüman 27. geceyi, Şiiler ise 19, 21 ve 23. geceleri ihya eder.",
    eveOfEidAlFitr:
      "Ramazan'ın son günü, yani 29'u veya 30'udur. Birçok kişi fitresini bu güne kadar verir; pek çok yerde tekbirler gün batımıyla başlar.",
    eidAlFitr:
      "Ramazan'ın ardından gelen bayramdır; sabah bayram namazı kılınır, sofralar kurulur, akrabalar ziyaret edilir. Topluluklar bir gün arayla kutlayabilir.",
    sixOfShawwal:
      'Bayramın ilk gününden sonra birçok kişi Şevval ayında, art arda veya aralıklı olarak altı gün oruç tutar. Zamanı ve hükmü konusunda mezhepler farklı görüştedir.',
    dhulQadah:
      'Dört haram aydan biridir; birçok hacı adayı bu ayda yola çıkar.',
    tenOfDhulHijjah:
      "Kurban Bayramı'na uzanan on gün başlar. Birçok kişi zikri ve sadakayı artırır, bazıları ilk dokuz gün oruç tutar.",
    tarwiyah:
      "Hacıların Mina'ya çıkmasıyla hac başlar. Yerel tarih Mekke'deki günden farklı olabilir.",
    arafah:
      "Hacılar Arafat'ta vakfeye durur, hacda olmayan birçok Müslüman oruç tutar. Yerel tarih Mekke'deki günden farklı olabilir; hangisine uyulacağı konusunda âlimler farklı görüştedir.",
    eidAlAdha:
      "Hz. İbrahim'in teslimiyeti anılır; bayram namazı kılınır, kurban eti aileyle ve ihtiyaç sahipleriyle paylaşılır. Bazıları yerel tarihe, bazıları Mekke'deki tarihe uyar.",
    firstTashriq:
      "Yeme, içme ve Allah'ı anma günleri olan üç teşrik gününün ilkidir. Hacılar Mina'da kalır.",
    secondTashriq:
      "Bayram sofraları ve teşrik tekbirleri sürer. Birçok hacı bu gün Mina'dan ayrılır, diğerleri bir gün daha kalır.",
    thirdTashriq:
      "Bayram sona erer ve son hacılar Mina'dan ayrılır. Kurban kesme vaktinin bu günü kapsayıp kapsamadığı konusunda mezhepler farklı görüştedir.",
  },
};
