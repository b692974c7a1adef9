import type { calendar as english } from '../en/calendar';
import type { Translation } from '../translation';

export const calendar: Translation<typeof english, 'id'> = {
  months: {
    muharram: 'Muharam',
    safar: 'Safar',
    rabiAlAwwal: 'Rabiulawal',
    rabiAlThani: 'Rabiulakhir',
    jumadaAlUla: 'Jumadilawal',
    jumadaAlAkhirah: 'Jumadilakhir',
    rajab: 'Rajab',
    shaban: 'Syakban',
    ramadan: 'Ramadan',
    shawwal: 'Syawal',
    dhulQadah: 'Zulkaidah',
    dhulHijjah: 'Zulhijah',
  },
  today: 'Hari ini',
  tonight: 'Malam ini',
  afterSunset: 'Setelah Magrib',
  tomorrow: 'Besok',
  inDays_other: '{{count, number}} hari lagi',
  daysAgo_other: '{{count, number}} hari lalu',
  dayUnit_other: 'hari',
  eveningOf: '{{date}} malam',
  current: 'Sekarang',
  ramadanNight: 'Malam ke-{{night, number}} Ramadan',
  nightHint:
    'Ketuk tanggal yang sudah lewat untuk membaca atau menulis catatannya.',
  written: 'Sudah ditulis',
  unwritten: 'Belum ada catatan',
  upcoming: 'Tanggal mendatang',
  monthView: 'Tampilan bulan',
  previousMonth: 'Bulan sebelumnya',
  nextMonth: 'Bulan berikutnya',
  thisMonth: 'Kembali ke bulan ini',
  emptyMonth: 'Tidak ada hari besar Islam di bulan ini.',
  sighting:
    '{{calendar}}\nTanggal bisa bergeser ±1 hari sesuai rukyatul hilal.',
  corrected: '{{calendar}}, {{correction}}',
  inUse: {
    MY: 'Kalender Malaysia (JAKIM)',
    ID: 'Kalender Indonesia (Kemenag)',
    SG: 'Kalender Singapura (MUIS)',
    BN: 'Kalender Brunei',
    TR: 'Kalender Turki (Diyanet)',
    PK: 'Kalender Pakistan (perkiraan)',
    BD: 'Kalender Bangladesh (perkiraan)',
    IN: 'Kalender India (perkiraan)',
    MA: 'Kalender Maroko (perkiraan)',
    ummAlQura: 'Kalender Ummul Qura',
  },
  settings: 'Pengaturan kalender',
  showAll: 'Tampilkan semua tanggal',
  showAllDetail: 'Termasuk yang jarang diperingati di negaramu',
  correction: {
    title: 'Koreksi tanggal Hijriah',
    note: 'Jika kamu mengikuti rukyat setempat atau lembaga lain, pilih tanggal untuk {{date}} siang. Koreksi hanya berlaku di {{country}}, dan tanggal bulan-bulan sebelumnya tidak berubah.',
    fromSunset: 'Setelah Magrib: {{date}}',
    none: 'Tanpa koreksi',
    ahead_other: '{{count, number}} hari lebih awal',
    behind_other: '{{count, number}} hari lebih lambat',
  },
  names: {
    newYear: 'Tahun Baru Islam',
    tasua: 'Hari Tasua',
    ashura: 'Hari Asyura',
    mawlid: 'Maulid Nabi',
    rajab: 'Awal Rajab',
    regaib: 'Malam Raghaib',
    israMiraj: 'Isra Mikraj',
    shaban: 'Awal Syakban',
    midShaban: 'Nisfu Syakban',
    ramadan: 'Awal Ramadan',
    nuzulAlQuran: "Nuzulul Qur'an",
    badr: 'Peristiwa Badar',
    openingOfMakkah: 'Fathu Makkah',
    lastTenNights: 'Sepuluh malam terakhir',
    laylatulQadr: 'Lailatul Qadar',
    eveOfEidAlFitr: 'Menjelang Idul Fitri',
    eidAlFitr: 'Idul Fitri',
    sixOfShawwal: 'Puasa Syawal',
    dhulQadah: 'Awal Zulkaidah',
    tenOfDhulHijjah: 'Sepuluh hari awal Zulhijah',
    tarwiyah: 'Hari Tarwiyah',
    arafah: 'Hari Arafah',
    eidAlAdha: 'Idul Adha',
    firstTashriq: 'Hari Tasyrik pertama',
    secondTashriq: 'Hari Tasyrik kedua',
    thirdTashriq: 'Hari Tasyrik ketiga',
  },
  eves: {
    firstNightOfRamadan: 'Malam pertama Ramadan',
    eveOfEidAlFitr: 'Malam takbiran Idul Fitri',
    eveOfEidAlAdha: 'Malam takbiran Idul Adha',
  },
  eidGreetings: {
    eidAlFitr: 'Selamat Idul Fitri',
    eidAlAdha: 'Selamat Idul Adha',
  },
  about: {
    newYear:
      'Hari pertama Muharam membuka tahun Hijriah, yang dihitung sejak hijrah Nabi saw. ke Madinah. Sebagian masyarakat mengadakan peringatan, sebagian lainnya tidak.',
    tasua:
      'Sehari sebelum Asyura. Banyak Muslim Sunni berpuasa pada kedua hari itu. Bagi Muslim Syiah, ini salah satu hari berkabung atas peristiwa Karbala.',
    ashura:
      'Banyak Muslim Sunni berpuasa pada hari ini, mengenang selamatnya Nabi Musa dan kaumnya. Pada hari ini pula Husain, cucu Nabi saw., gugur di Karbala, dan Muslim Syiah berkabung karenanya.',
    mawlid:
      'Banyak umat Islam memperingati kelahiran Nabi saw. dengan berselawat dan membaca sirah beliau. Ada yang tidak memperingatinya, dan kebanyakan Muslim Syiah memperingatinya pada tanggal 17.',
    rajab:
      'Rajab adalah satu dari empat bulan haram, dan banyak orang mulai bersiap menyambut Ramadan. Ulama berbeda pendapat tentang ibadah khusus pada bulan ini.',
    regaib:
      'Malam Jumat pertama bulan Rajab, yang diisi dengan ibadah terutama di Turki dan Balkan. Ulama berbeda pendapat tentang dasarnya, dan kebanyakan negara lain tidak memperingatinya.',
    israMiraj:
      'Mengenang perjalanan malam Nabi saw. dari Makkah ke Baitulmaqdis dan naiknya beliau ke langit, saat salat lima waktu diperintahkan. Tanggalnya tidak pasti, dan umat Islam berbeda pendapat tentang peringatannya.',
    shaban:
      'Bulan sebelum Ramadan. Nabi saw. diriwayatkan banyak berpuasa pada bulan ini, dan banyak orang memakainya untuk bersiap.',
    midShaban:
      'Banyak orang mengisi malam ini dengan doa dan istigfar. Ulama berbeda pendapat tentang riwayatnya, dan sebagian umat Islam tidak mengkhususkannya.',
    ramadan:
      "Hari pertama bulan puasa, bulan diturunkannya Al-Qur'an. Salat tarawih dimulai pada malam sebelumnya. Awalnya bisa berbeda sehari menurut rukyat atau hisab.",
    nuzulAlQuran:
      "Mengenang turunnya wahyu pertama Al-Qur'an, dan diperingati pada tanggal ini terutama di Asia Tenggara. Pendapat lain menempatkannya pada sepuluh malam terakhir Ramadan.",
    badr: 'Hari terjadinya Perang Badar, pada tahun kedua Hijriah. Ini tanggal bersejarah yang dikenang sebagian orang lewat ceramah dan kajian.',
    openingOfMakkah:
      'Pada tahun kedelapan Hijriah, Nabi saw. memasuki Makkah dan memaafkan penduduknya. Ini tanggal bersejarah, dan riwayat berbeda tentang hari tepatnya.',
    lastTenNights:
      'Dimulainya malam-malam terakhir Ramadan, saat Lailatul Qadar dicari. Banyak orang menambah salat dan sedekah, dan ada yang beriktikaf di masjid.',
    laylatulQadr:
      "Malam diturunkannya Al-Qur'an. Tanggalnya tidak diketahui, dan dicari pada malam ganjil di sepuluh malam terakhir. Banyak yang menghidupkan malam ke-27, dan Muslim Syiah malam ke-19, 21, dan 23.",
    eveOfEidAlFitr:
      'Hari terakhir Ramadan, tanggal 29 atau 30. Banyak orang sudah menunaikan zakat fitrah, dan di banyak tempat takbiran dimulai setelah Magrib.',
    eidAlFitr:
      'Hari raya setelah Ramadan, dengan salat Id pada pagi hari, makan bersama, dan silaturahmi. Tanggal perayaannya bisa berbeda sehari antarkelompok.',
    sixOfShawwal:
      'Mulai sehari setelah Idul Fitri, banyak orang berpuasa enam hari di bulan Syawal, berurutan atau terpisah. Mazhab berbeda pendapat tentang waktu dan hukumnya.',
    dhulQadah:
      'Satu dari empat bulan haram, dan bulan ketika banyak jemaah berangkat haji.',
    tenOfDhulHijjah:
      'Dimulainya sepuluh hari menuju Idul Adha. Banyak orang menambah zikir dan sedekah, dan ada yang berpuasa pada sembilan hari pertama.',
    tarwiyah:
      'Rangkaian haji dimulai saat jemaah bergerak ke Mina. Tanggal setempat bisa berbeda dari harinya di Makkah.',
    arafah:
      'Jemaah haji berwukuf di Arafah, dan banyak umat Islam di tempat lain berpuasa. Tanggal setempat bisa berbeda dari harinya di Makkah, dan ulama berbeda pendapat tentang mana yang diikuti.',
    eidAlAdha:
      'Hari raya kurban mengenang ketaatan Nabi Ibrahim, dengan salat Id dan pembagian daging kepada keluarga serta yang membutuhkan. Ada yang mengikuti tanggal setempat, ada yang mengikuti Makkah.',
    firstTashriq:
      'Yang pertama dari tiga hari setelah Idul Adha, hari untuk makan, minum, dan mengingat Allah. Jemaah haji bermalam di Mina.',
    secondTashriq:
      'Jamuan dan takbir Idul Adha berlanjut. Banyak jemaah haji meninggalkan Mina pada hari ini, dan yang lain tinggal sehari lagi.',
    thirdTashriq:
      'Rangkaian hari raya berakhir, dan jemaah haji terakhir meninggalkan Mina. Mazhab berbeda pendapat apakah waktu kurban mencakup hari ini.',
  },
};
