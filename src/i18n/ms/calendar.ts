import type { calendar as english } from '../en/calendar';
import type { Translation } from '../translation';

export const calendar: Translation<typeof english, 'ms'> = {
  months: {
    muharram: 'Muharam',
    safar: 'Safar',
    rabiAlAwwal: 'Rabiulawal',
    rabiAlThani: 'Rabiulakhir',
    jumadaAlUla: 'Jamadilawal',
    jumadaAlAkhirah: 'Jamadilakhir',
    rajab: 'Rejab',
    shaban: 'Syaaban',
    ramadan: 'Ramadan',
    shawwal: 'Syawal',
    dhulQadah: 'Zulkaedah',
    dhulHijjah: 'Zulhijah',
  },
  today: 'Hari ini',
  tonight: 'Malam ini',
  afterSunset: 'Selepas Maghrib',
  tomorrow: 'Esok',
  inDays_other: '{{count, number}} hari lagi',
  daysAgo_other: '{{count, number}} hari lalu',
  dayUnit_other: 'hari',
  eveningOf: '{{date}}, selepas Maghrib',
  current: 'Sekarang',
  ramadanNight: 'Malam ke-{{night, number}} Ramadan',
  nightHint: 'Pilih tarikh yang lalu untuk membaca atau menulis catatannya.',
  written: 'Sudah ditulis',
  unwritten: 'Tiada catatan',
  upcoming: 'Tarikh akan datang',
  monthView: 'Paparan bulan',
  previousMonth: 'Bulan sebelumnya',
  nextMonth: 'Bulan seterusnya',
  thisMonth: 'Kembali ke bulan ini',
  emptyMonth: 'Tiada tarikh penting Islam dalam bulan ini.',
  sighting:
    '{{calendar}}\nTarikh boleh berubah ±1 hari mengikut cerapan anak bulan.',
  corrected: '{{calendar}}, {{correction}}',
  inUse: {
    MY: 'Takwim Malaysia (JAKIM)',
    ID: 'Takwim Indonesia (Kemenag)',
    SG: 'Takwim Singapura (MUIS)',
    BN: 'Takwim Brunei',
    TR: 'Takwim Turki (Diyanet)',
    PK: 'Takwim Pakistan (anggaran)',
    BD: 'Takwim Bangladesh (anggaran)',
    IN: 'Takwim India (anggaran)',
    MA: 'Takwim Maghribi (anggaran)',
    ummAlQura: 'Takwim Ummul Qura',
  },
  settings: 'Tetapan kalendar',
  showAll: 'Tunjukkan semua tarikh',
  showAllDetail: 'Termasuk yang jarang diperingati di negara anda',
  correction: {
    title: 'Pelarasan tarikh Hijrah',
    note: 'Jika anda mengikut cerapan tempatan atau badan lain, pilih tarikh bagi siang {{date}}. Pelarasan ini hanya untuk {{country}}, dan tarikh bulan-bulan lalu tidak berubah.',
    fromSunset: 'Selepas Maghrib: {{date}}',
    none: 'Tiada pelarasan',
    ahead_other: '{{count, number}} hari lebih awal',
    behind_other: '{{count, number}} hari lebih lewat',
  },
  names: {
    newYear: 'Awal Muharam',
    tasua: 'Hari Tasua',
    ashura: 'Hari Asyura',
    mawlid: 'Maulidur Rasul',
    rajab: 'Awal Rejab',
    regaib: 'Malam Raghaib',
    israMiraj: 'Israk dan Mikraj',
    shaban: 'Awal Syaaban',
    midShaban: 'Nisfu Syaaban',
    ramadan: 'Awal Ramadan',
    nuzulAlQuran: 'Nuzul al-Quran',
    badr: 'Peristiwa Badar',
    openingOfMakkah: 'Pembukaan Kota Makkah',
    lastTenNights: 'Sepuluh malam terakhir',
    laylatulQadr: 'Lailatulqadar',
    eveOfEidAlFitr: 'Ambang Aidilfitri',
    eidAlFitr: 'Hari Raya Aidilfitri',
    sixOfShawwal: 'Puasa Enam',
    dhulQadah: 'Awal Zulkaedah',
    tenOfDhulHijjah: 'Sepuluh hari awal Zulhijah',
    tarwiyah: 'Hari Tarwiyah',
    arafah: 'Hari Arafah',
    eidAlAdha: 'Hari Raya Aidiladha',
    firstTashriq: 'Hari Tasyrik pertama',
    secondTashriq: 'Hari Tasyrik kedua',
    thirdTashriq: 'Hari Tasyrik ketiga',
  },
  eves: {
    firstNightOfRamadan: 'Malam pertama Ramadan',
    eveOfEidAlFitr: 'Malam Raya Aidilfitri',
    eveOfEidAlAdha: 'Malam Raya Aidiladha',
  },
  eidGreetings: {
    eidAlFitr: 'Selamat Hari Raya',
    eidAlAdha: 'Selamat Hari Raya Aidiladha',
  },
  about: {
    newYear:
      'Hari pertama Muharam membuka tahun Hijrah, yang dikira dari penghijrahan Nabi SAW ke Madinah. Sebahagian masyarakat mengadakan sambutan Maal Hijrah, sebahagian lagi tidak.',
    tasua:
      'Hari sebelum Asyura. Ramai Muslim Sunni berpuasa pada kedua-dua hari itu. Bagi Muslim Syiah, ia antara hari berkabung atas peristiwa Karbala.',
    ashura:
      'Ramai Muslim Sunni berpuasa pada hari ini, mengenang Nabi Musa dan kaumnya yang diselamatkan. Pada hari ini juga Husain, cucu Nabi SAW, gugur di Karbala, dan Muslim Syiah berkabung kerananya.',
    mawlid:
      'Ramai umat Islam memperingati kelahiran Nabi SAW dengan berselawat dan membaca sirah baginda. Ada yang tidak menyambutnya, dan kebanyakan Muslim Syiah memperingatinya pada hari ke-17.',
    rajab:
      'Rejab ialah satu daripada empat bulan haram, dan ramai mula bersiap untuk Ramadan. Ulama berbeza pendapat tentang ibadah khusus pada bulan ini.',
    regaib:
      'Malam Jumaat pertama bulan Rejab, yang dihidupkan dengan ibadah terutamanya di Turki dan Balkan. Ulama berbeza pendapat tentang asasnya, dan kebanyakan negara lain tidak menyambutnya.',
    israMiraj:
      'Memperingati perjalanan malam Nabi SAW dari Makkah ke Baitulmaqdis dan naiknya baginda ke langit, ketika solat lima waktu difardukan. Tarikhnya tidak pasti, dan umat Islam berbeza pendapat tentang sambutannya.',
    shaban:
      'Bulan sebelum Ramadan. Diriwayatkan bahawa Nabi SAW banyak berpuasa padanya, dan ramai menggunakannya untuk bersiap sedia.',
    midShaban:
      'Ramai menghidupkan malam ini dengan berdoa dan memohon ampun. Ulama berbeza pendapat tentang riwayatnya, dan sebahagian umat Islam tidak mengkhususkannya.',
    ramadan:
      'Hari pertama bulan puasa, bulan al-Quran diturunkan. Solat tarawih bermula pada malam sebelumnya. Permulaannya boleh berbeza sehari mengikut rukyah atau hisab.',
    nuzulAlQuran:
      'Memperingati turunnya wahyu pertama al-Quran, dan disambut pada tarikh ini terutamanya di Asia Tenggara. Pendapat lain meletakkannya dalam sepuluh malam terakhir Ramadan.',
    badr: 'Hari berlakunya Perang Badar, pada tahun kedua Hijrah. Ia tarikh bersejarah yang dikenang oleh sebahagian masyarakat melalui ceramah dan kuliah.',
    openingOfMakkah:
      'Pada tahun kelapan Hijrah, Nabi SAW memasuki Makkah dan memaafkan penduduknya. Ia tarikh bersejarah, dan riwayat berbeza tentang hari sebenarnya.',
    lastTenNights:
      'Bermulanya malam-malam terakhir Ramadan, waktu Lailatulqadar dicari. Ramai menambah solat dan sedekah, dan ada yang beriktikaf di masjid.',
    laylatulQadr:
      'Malam al-Quran diturunkan. Tarikhnya tidak diketahui, dan ia dicari pada malam ganjil dalam sepuluh malam terakhir. Ramai menghidupkan malam ke-27, dan Muslim Syiah malam ke-19, 21 dan 23.',
    eveOfEidAlFitr:
      'Hari terakhir Ramadan, sama ada yang ke-29 atau ke-30. Ramai telah menunaikan zakat fitrah, dan di banyak tempat takbir raya bermula selepas Maghrib.',
    eidAlFitr:
      'Perayaan selepas Ramadan, dengan solat sunat Aidilfitri pada waktu pagi, jamuan dan ziarah keluarga. Tarikh sambutannya boleh berbeza sehari antara masyarakat.',
    sixOfShawwal:
      'Mulai hari selepas Aidilfitri, ramai berpuasa enam hari dalam bulan Syawal, berturut-turut atau berselang. Mazhab berbeza pendapat tentang waktu dan hukumnya.',
    dhulQadah:
      'Satu daripada empat bulan haram, dan bulan ramai jemaah berangkat untuk menunaikan haji.',
    tenOfDhulHijjah:
      'Bermulanya sepuluh hari menuju Aidiladha. Ramai menambah zikir dan sedekah, dan ada yang berpuasa pada sembilan hari pertama.',
    tarwiyah:
      'Ibadah haji bermula apabila jemaah bergerak ke Mina. Tarikh tempatan boleh berbeza daripada harinya di Makkah.',
    arafah:
      'Jemaah haji berwukuf di Arafah, dan ramai umat Islam di tempat lain berpuasa. Tarikh tempatan boleh berbeza daripada harinya di Makkah, dan ulama berbeza pendapat tentang yang mana diikuti.',
    eidAlAdha:
      'Hari raya korban mengenang ketaatan Nabi Ibrahim, dengan solat sunat Aidiladha dan agihan daging kepada keluarga serta yang memerlukan. Ada yang mengikut tarikh tempatan, ada yang mengikut Makkah.',
    firstTashriq:
      'Yang pertama daripada tiga hari selepas Aidiladha, hari untuk makan, minum dan mengingati Allah. Jemaah haji bermalam di Mina.',
    secondTashriq:
      'Jamuan dan takbir Aidiladha diteruskan. Ramai jemaah haji meninggalkan Mina pada hari ini, dan yang lain tinggal sehari lagi.',
    thirdTashriq:
      'Hari-hari raya berakhir, dan jemaah haji terakhir meninggalkan Mina. Mazhab berbeza pendapat sama ada waktu korban merangkumi hari ini.',
  },
};
