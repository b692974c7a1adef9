import type { chat as english } from '../en/chat';
import type { Translation } from '../translation';

export const chat: Translation<typeof english, 'tr'> = {
  title: 'Muhasebe',
  progress: 'Yanıt {{replies, number}} / {{limit, number}}',
  duration: 'Yaklaşık beş dakika',
  finish: 'Bitir',
  reply: 'Yanıt yaz',
  send: 'Gönder',
  waiting: 'Yanıt bekleniyor',
  writing: 'Günlüğün yazılıyor…',
  writeEntry: 'Günlüğümü yaz',
  turnFailed: 'Yanıt alınamadı. Yazdıkların duruyor.',
  closeFailed: 'Günlüğün yazılamadı — tekrar dene.',
  busy: 'Şu an yanıt veremiyoruz. Yazdıkların duruyor; biraz sonra tekrar dene.',
  discard: 'Sohbeti sil',
  discardTitle: 'Bu sohbet silinsin mi?',
  discardText: 'Konuşma bu telefondan silinir. Sohbet hakkından düşmez.',
  noticeTitle: 'Başlamadan önce',
  notice:
    'Bir yapay zekâyla konuşacaksın. Yazdıkların yanıtlanmak üzere sunucumuza gider ve orada saklanmaz.',
  reportMessage: 'Mesaj bildir',
  reportEntry: 'Yapay zekânın yazdığını bildir',
  reportTitle: 'Yalnızca bu metin ekibimize gönderilsin mi?',
  report: 'Bildir',
  reported: 'Bildirildi. Teşekkürler.',
  finishByHand: 'Kendim tamamlayayım',
  nightCompleted:
    'Bu gecenin muhasebesi zaten tamamlandı. Yazdıklarını kendin ekleyebilirsin.',
  allowanceUsed:
    'Kaydedilmemiş günlükler de sayılınca ayın ücretsiz sohbet hakları bitti. Yazdıkların duruyor.',
  seePlans: 'Planları gör',
  chooseMessage: 'Hangi mesaj?',
  starters: {
    today: 'Bugün',
    grateful: 'Şükürler olsun ki',
    feeling: 'İçimde',
    wish: 'Keşke',
  },
  answers: {
    yes: 'Evet',
    allFive: 'Beş vakit',
    notToday: 'Bugün olmadı',
    ratherNotSay: 'Söylemesem daha iyi',
  },
};
