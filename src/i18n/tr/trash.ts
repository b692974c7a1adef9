import type { trash as english } from '../en/trash';
import type { Translation } from '../translation';

export const trash: Translation<typeof english, 'tr'> = {
  title: 'Son silinenler',
  deleteText:
    "Kayıt bu telefonda {{days, number}} gün boyunca Son silinenler'de durur.",
  deleteSynced: 'Diğer telefonlarından hemen kaldırılır.',
  note: 'Silinen kayıtlar {{days, number}} gün boyunca, yalnızca bu telefonda burada durur.',
  empty: 'Burada bir şey yok',
  keptUntil: '{{date}} tarihine kadar durur',
  restore: 'Geri getir',
  restored: 'Kayıt geri getirildi',
  erase: 'Kalıcı olarak sil',
  eraseTitle: 'Kalıcı olarak silinsin mi?',
  eraseText: 'Metni, iyilikleri ve ayeti silinir. Bu işlem geri alınamaz.',
  noticeTitle: 'Değişikliklerin korundu',
  noticeText:
    "Burada değiştirdiğin bir kayıt başka bir telefonda silindi. Senin sürümün Son silinenler'de.",
};
