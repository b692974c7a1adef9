import type { backup as english } from '../en/backup';
import type { Translation } from '../translation';

export const backup: Translation<typeof english, 'ms'> = {
  title: 'Sandaran dan import',
  text: {
    title: 'Teks untuk dibaca',
    detail:
      'Setiap catatan dengan tarikh, amal dan ayatnya. Tidak boleh dipulihkan.',
  },
  backup: {
    title: 'Sandaran untuk dipulihkan',
    detail:
      'Mengembalikan diari, tetapan dan rekod puasa anda dalam mana-mana telefon.',
  },
  plain:
    'Sesiapa yang memiliki fail ini boleh membacanya. Simpan di tempat yang selamat.',
  export: 'Eksport',
  empty: 'Belum ada catatan untuk dieksport.',
  tooLargeToExport:
    'Diari anda terlalu besar untuk sandaran, yang hadnya 100 MB. Eksport sebagai teks sahaja.',
  restore: 'Pulihkan atau import',
  restoreDetail:
    'Sandaran, atau fail daripada Day\u00A0One, Journey atau Daylio',
  reading: {
    busy: 'Membaca fail…',
    failed:
      'Fail itu tidak dapat dibuka. Pastikan ia selesai dimuat turun dan telefon anda ada ruang untuk salinannya. Tiada apa-apa yang diubah.',
  },
  writing: {
    busy: 'Menambah ke diari anda…',
    failed:
      'Tidak semuanya dapat disimpan. Storan telefon anda mungkin penuh. Pilih fail itu semula untuk menambah bakinya.',
  },
  entries_other: '{{count, number}} catatan',
  dates: '{{from}} hingga {{to}}',
  previewTitle: 'Pulihkan sandaran ini?',
  outcomes: {
    added: 'Akan ditambah',
    updated: 'Akan digabung dengan catatan sedia ada',
    unchanged: 'Sudah ada dalam diari anda',
  },
  choices: {
    deleted: 'Kembalikan catatan yang dipadam',
    damaged: 'Baiki catatan yang rosak',
    preferences: 'Guna tetapan sandaran',
  },
  preferences: 'Seperti nama, negara dan sasaran harian',
  observance: 'Hari uzur dan rekod qada puasanya turut ditambah.',
  confirm: 'Pulihkan',
  restored: 'Sandaran dipulihkan',
  nothingNew:
    'Sandaran ini tidak mengandungi apa-apa yang lebih baharu daripada diari anda.',
  import: {
    titles: {
      dayOne: 'Import daripada Day One',
      journey: 'Import daripada Journey',
      daylio: 'Import daripada Daylio',
    },
    split: 'Catatan panjang yang dibahagikan',
    leftBehind: 'Tidak diimport',
    omissions: {
      present: 'Sudah pernah diimport',
      media: 'Foto dan lampiran lain',
      textless: 'Catatan tanpa teks',
      unreadable: 'Catatan yang rosak tarikh atau teksnya',
      future: 'Catatan bertarikh lebih setahun dari sekarang',
      dayFull: 'Catatan melebihi had {{limit, number}} sehari',
    },
    textOnly: 'Teks, tarikh dan bintang diimport. Tag, lokasi dan cuaca tidak.',
    notesOnly: 'Nota dan tarikhnya diimport. Mood dan aktiviti tidak.',
    confirm: 'Import',
    done: 'Catatan diimport',
    nothingNew: 'Tiada catatan baharu dalam fail ini.',
  },
  problems: {
    empty: 'Fail ini kosong. Eksport atau muat turun semula.',
    foreign:
      'Ini bukan sandaran Muhasabah Diary, eksport JSON Day One, zip Journey atau eksport CSV Daylio.',
    damaged: 'Fail ini terpotong atau rosak. Cuba salinan lain.',
    encoding:
      'Teks fail ini tidak disimpan sebagai UTF-8. Pilih fail asal, atau simpan semula sebagai UTF-8.',
    encrypted:
      'Zip ini berkata laluan atau menggunakan mampatan yang tidak disokong. Nyahzip dahulu, kemudian pilih fail di dalamnya.',
    mixed:
      'Zip ini mengandungi beberapa diari berlainan. Nyahzip dahulu, kemudian pilih satu demi satu.',
    newer:
      'Sandaran ini daripada versi yang lebih baharu. Kemas kini aplikasi dahulu.',
    oldDaylio:
      'Fail ini daripada Daylio versi lama dan tiada tarikh penuh. Kemas kini Daylio, kemudian eksport semula.',
    missingColumn:
      'Fail Daylio ini tiada lajur “full_date” atau “note”. Eksport semula daripada Daylio.',
    badRow:
      'Baris {{row, number}} terpotong, atau ada tanda petik atau sel berlebihan. Betulkannya, atau eksport semula daripada Daylio.',
    badDate:
      'Baris {{row, number}} mengandungi “{{value}}”, bukan tarikh seperti 2024-12-31. Aplikasi hamparan mungkin telah mengubahnya. Eksport semula daripada Daylio.',
    tooLarge:
      'Teks dalam fail ini melebihi had 100 MB. Eksport beberapa tahun sahaja pada satu masa.',
    archiveTooLarge:
      'Zip ini melebihi 2 GB. Eksport tanpa foto, atau beberapa tahun sahaja pada satu masa.',
    entryTooLarge: 'Satu catatan dalam fail ini melebihi had 4 MB.',
    tooManyEntries:
      'Dengan fail ini, diari anda akan melebihi had {{limit, number}} catatan.',
  },
  unchanged: 'Tiada apa-apa yang diubah.',
};
