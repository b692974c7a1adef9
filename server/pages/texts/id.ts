import type { PageTexts } from './en';

export const id: PageTexts = {
  appName: 'Muhasabah Diary',
  languageName: 'Bahasa Indonesia',
  languageLabel: 'Bahasa',
  direction: 'ltr',
  deletion: {
    title: 'Hapus akunmu',
    introduction:
      'Akun, catatan, dan preferensimu akan dihapus dari server kami. Sebelumnya, kami kirim kode lewat email untuk memastikan ini memang kamu.',
    emailLabel: 'Alamat email',
    sendCode: 'Kirim kode ke emailku',
    codeSent: 'Masukkan kode enam digit yang dikirim ke:',
    codeLabel: 'Kode',
    warning:
      'Semua catatan akan dihapus dari server kami, selamanya. Ekspor jurnalmu dulu di aplikasi jika ingin menyimpannya.',
    confirm: 'Hapus akunku',
    resend: 'Minta kode baru',
    useOtherEmail: 'Pakai alamat lain',
    deletedHeading: 'Akunmu sudah dihapus',
    deletedText:
      'Catatanmu tidak ada lagi di server kami. Halaman ini tidak bisa menghapus salinan di ponselmu. Buka aplikasinya untuk menyimpan atau menghapus salinan itu.',
    notFoundHeading: 'Tidak ada akun dengan alamat ini',
    notFoundText:
      'Mungkin akunnya sudah dihapus, atau kamu masuk dengan cara lain.',
    helpHeading: 'Masuk dengan Apple atau Google?',
    helpText:
      'Pakai alamat akun itu. Jika Apple menyembunyikan emailmu, pakai alamat yang dibuatnya untuk aplikasi ini. Kamu juga bisa menghapus akun lewat Pengaturan di aplikasi, atau menghubungi kami.',
    errors: {
      emailInvalid: 'Masukkan alamat seperti nama@example.com.',
      codeInvalid: 'Masukkan enam digit dari email itu.',
      codeRefused:
        'Kode itu salah atau sudah kedaluwarsa. Setelah lima kali salah, minta kode baru.',
      rateLimited:
        'Terlalu banyak percobaan. Pakai kode terakhir yang kami kirim, atau tunggu sebentar lalu coba lagi.',
      mailUnavailable: 'Email gagal dikirim. Coba sebentar lagi.',
      failed: 'Belum berhasil. Coba lagi.',
    },
  },
  privacy: {
    title: 'Kebijakan privasi',
    sections: [
      {
        heading: 'Di ponselmu',
        paragraphs: [
          'Tanpa akun, jurnalmu hanya tersimpan di ponselmu. Draf, pencarian, dan daftar Baru dihapus tetap di sana meskipun kamu punya akun.',
          'File cadangan dan ekspor hanya dikirim ke tempat yang kamu pilih. File itu tidak dienkripsi.',
        ],
      },
      {
        heading: 'Saat bermuhasabah',
        paragraphs: [
          'Aplikasi mengirim data ini ke server kami: obrolan, nama, bentuk sapaan, bahasa, niatmu kemarin, nomor ayat yang baru ditampilkan, apakah obrolan itu tentang malam kemarin, serta hari istimewa seperti Jumat atau Ramadan.',
          'Ikut dikirim pula topik yang perlu dilewati, yang bisa menunjukkan bahwa kamu sedang berhalangan, dan pilihanmu untuk lanjut mengobrol setelah pesan dukungan.',
          'Model AI membacanya untuk menjawab dan menulis catatanmu. Server kami tidak menyimpannya.',
        ],
      },
      {
        heading: 'Saat masuk ke akun',
        paragraphs: [
          'Kami menyimpan alamat emailmu dan kapan tiap sesi masuk terakhir dipakai. Untuk Apple atau Google, kami juga menyimpan ID dari mereka, dan khusus Apple, token untuk memutus tautan akun nanti. Kode dikirim lewat layanan email kami.',
          'Agar semua ponselmu tersinkron, kami menyimpan catatan, versi lainnya, dan preferensimu: nama, bentuk sapaan, negara, koreksi tanggal Hijriah, target harian, dan mode tenang.',
          'Catatan dan preferensi dienkripsi saat dikirim dan di basis data kami. Kuncinya kami pegang, jadi kami bisa membacanya kecuali kamu mengaktifkan enkripsi end-to-end.',
        ],
      },
      {
        heading: 'Dengan enkripsi end-to-end',
        paragraphs: [
          'Ponselmu mengenkripsi catatan, versi lainnya, dan preferensi sebelum mengirimnya. Kode pemulihanmu tidak pernah sampai ke kami, jadi kami tidak bisa membaca atau memulihkan data itu.',
          'Kami tetap bisa melihat data masukmu, tanggal, waktu, dan ukuran catatan, serta catatan mana yang diberi bintang, dihapus, diimpor, atau berasal dari sesi muhasabah.',
          'Data yang dikirim saat bermuhasabah tidak termasuk, karena AI harus membacanya.',
        ],
      },
      {
        heading: 'Saat melaporkan teks',
        paragraphs: ['Hanya teks itu yang dikirim lewat email ke tim kami.'],
      },
      {
        heading: 'Tanpa pelacakan',
        paragraphs: [
          'Tidak ada iklan, analitik, pelacak, atau cookie.',
          'Server kami melihat alamat jaringanmu pada setiap permintaan, termasuk saat aplikasi memeriksa koneksi. Untuk membatasi penyalahgunaan, jumlah permintaan dicatat selama sekitar sehari menurut alamat itu, email, atau akunmu dalam bentuk yang disamarkan.',
          'Log server mencatat jenis, waktu, dan hasil tiap permintaan. Tulisanmu tidak pernah tercatat di sana.',
        ],
      },
      {
        heading: 'Menghapus datamu',
        paragraphs: [
          'Catatan disimpan sampai kamu menghapusnya. Begitu dihapus, teksnya hilang dari server kami. Penanda berisi tanggalnya tetap ada agar ponselmu yang lain ikut menghapusnya.',
          'Akun yang dihapus lewat Pengaturan di aplikasi atau tautan di bawah langsung hilang dari server kami. Salinan lama tetap ada di cadangan basis data kami sampai cadangan itu dihapus.',
        ],
      },
    ],
    contactHeading: 'Hubungi kami',
    contactText:
      'Untuk pertanyaan atau permintaan tentang datamu, hubungi pengelola layanan ini:',
  },
};
