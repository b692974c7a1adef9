import type { chat as english } from '../en/chat';
import type { Translation } from '../translation';

export const chat: Translation<typeof english, 'tr'> = {
  title: 'Gece muhasebesi',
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
};
