import type { PageTexts } from './en';

export const ms: PageTexts = {
  appName: 'Muhasabah Diary',
  languageName: 'Bahasa Melayu',
  languageLabel: 'Bahasa',
  direction: 'ltr',
  deletion: {
    title: 'Padam akaun anda',
    introduction:
      'Akaun, catatan dan tetapan peribadi anda akan dipadam daripada pelayan kami. Sebelum itu, kami akan menghantar kod ke e-mel anda sebagai pengesahan.',
    emailLabel: 'Alamat e-mel',
    sendCode: 'Hantar kod ke e-mel saya',
    codeSent: 'Masukkan kod enam digit yang dihantar ke:',
    codeLabel: 'Kod',
    warning:
      'Semua catatan akan dipadam daripada pelayan kami, selama-lamanya. Eksport diari anda dalam aplikasi dahulu jika mahu menyimpannya.',
    confirm: 'Padam akaun saya',
    resend: 'Minta kod baharu',
    useOtherEmail: 'Guna alamat lain',
    deletedHeading: 'Akaun anda sudah dipadam',
    deletedText:
      'Catatan anda tiada lagi dalam pelayan kami. Halaman ini tidak dapat memadam salinan dalam telefon anda. Buka aplikasi untuk menyimpan atau memadamnya.',
    notFoundHeading: 'Tiada akaun dengan alamat ini',
    notFoundText:
      'Mungkin akaun itu sudah dipadam, atau anda log masuk dengan cara lain.',
    helpHeading: 'Log masuk dengan Apple atau Google?',
    helpText:
      'Gunakan alamat akaun itu. Jika Apple menyembunyikan e-mel anda, gunakan alamat yang dijana untuk aplikasi ini. Anda juga boleh memadam akaun melalui Tetapan dalam aplikasi, atau menghubungi kami.',
    errors: {
      emailInvalid: 'Masukkan alamat seperti nama@example.com.',
      codeInvalid: 'Masukkan enam digit daripada e-mel itu.',
      codeRefused:
        'Kod itu salah atau sudah tamat tempoh. Selepas lima kali salah, minta kod baharu.',
      rateLimited:
        'Terlalu banyak cubaan. Gunakan kod terakhir yang dihantar, atau tunggu sebentar dan cuba lagi.',
      mailUnavailable: 'E-mel tidak dapat dihantar. Cuba sebentar lagi.',
      failed: 'Tidak berjaya. Cuba lagi.',
    },
  },
  privacy: {
    title: 'Dasar privasi',
    sections: [
      {
        heading: 'Dalam telefon anda',
        paragraphs: [
          'Tanpa akaun, diari anda disimpan dalam telefon anda sahaja. Draf, carian dan senarai Baru dipadam kekal di situ walaupun anda mempunyai akaun.',
          'Fail sandaran dan eksport hanya dihantar ke tempat yang anda pilih. Fail itu tidak disulitkan.',
        ],
      },
      {
        heading: 'Semasa bermuhasabah',
        paragraphs: [
          'Aplikasi menghantar maklumat ini ke pelayan kami: perbualan, nama, kata sapaan, bahasa, niat anda semalam, nombor ayat al-Quran yang baru dipaparkan, sama ada perbualan itu tentang malam tadi, serta hari istimewa seperti Jumaat atau Ramadan.',
          'Turut dihantar ialah topik yang perlu dilangkau, yang boleh menunjukkan bahawa anda menandakan hari itu sebagai uzur, dan pilihan anda untuk terus berbual selepas mesej sokongan.',
          'Model AI membacanya untuk menjawab dan menulis catatan anda. Pelayan kami tidak menyimpannya.',
        ],
      },
      {
        heading: 'Apabila log masuk',
        paragraphs: [
          'Kami menyimpan alamat e-mel anda dan waktu terakhir setiap log masuk digunakan. Bagi Apple atau Google, kami juga menyimpan ID yang mereka berikan, dan bagi Apple, token untuk memutuskan pautan akaun kelak. Kod dihantar melalui perkhidmatan e-mel kami.',
          'Untuk menyegerakkan telefon anda, kami menyimpan catatan, versi lainnya dan tetapan peribadi anda: nama, kata sapaan, negara, pelarasan tarikh Hijrah, sasaran harian dan mod tenang.',
          'Catatan dan tetapan peribadi disulitkan semasa dihantar dan dalam pangkalan data kami. Kuncinya ada pada kami, jadi kami mampu membacanya melainkan anda menghidupkan penyulitan hujung ke hujung.',
        ],
      },
      {
        heading: 'Dengan penyulitan hujung ke hujung',
        paragraphs: [
          'Telefon anda menyulitkan catatan, versi lainnya dan tetapan peribadi sebelum menghantarnya. Kod pemulihan anda tidak pernah sampai kepada kami, jadi kami tidak dapat membaca atau memulihkan data itu.',
          'Kami masih dapat melihat butiran log masuk anda, tarikh, waktu dan saiz catatan, serta catatan yang dibintangi, dipadam, diimport atau terhasil daripada sesi muhasabah.',
          'Maklumat yang dihantar semasa bermuhasabah tidak termasuk, kerana AI perlu membacanya.',
        ],
      },
      {
        heading: 'Apabila melaporkan teks',
        paragraphs: [
          'Teks itu sahaja dihantar melalui e-mel kepada pasukan kami.',
        ],
      },
      {
        heading: 'Tiada penjejakan',
        paragraphs: [
          'Tiada iklan, analitik, penjejak atau kuki.',
          'Pelayan kami melihat alamat rangkaian anda pada setiap permintaan, termasuk semasa aplikasi menyemak sambungan. Bagi mengekang penyalahgunaan, bilangan permintaan direkodkan selama kira-kira sehari mengikut alamat itu, e-mel atau akaun anda dalam bentuk yang disamarkan.',
          'Log pelayan merekodkan jenis, waktu dan hasil setiap permintaan. Tulisan anda tidak pernah direkodkan di situ.',
        ],
      },
      {
        heading: 'Memadam data anda',
        paragraphs: [
          'Catatan disimpan sehingga anda memadamnya. Apabila dipadam, teksnya dihapuskan daripada pelayan kami. Rekod tarikhnya kekal supaya telefon anda yang lain turut memadamnya.',
          'Akaun yang dipadam melalui Tetapan dalam aplikasi atau pautan di bawah terus dihapuskan daripada pelayan kami. Salinan lama kekal dalam sandaran pangkalan data kami sehingga sandaran itu dipadam.',
        ],
      },
    ],
    contactHeading: 'Hubungi kami',
    contactText:
      'Untuk sebarang pertanyaan atau permintaan tentang data anda, hubungi pengendali perkhidmatan ini:',
  },
};
