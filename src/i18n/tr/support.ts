import type { support as english } from '../en/support';
import type { Translation } from '../translation';

export const support: Translation<typeof english, 'tr'> = {
  title: 'Yalnız değilsin',
  text: 'Çok ağır bir yük taşıyor gibisin. Sen değerlisin ve gerçek bir insanın desteğini hak ediyorsun. Lütfen bu gece güvendiğin biriyle konuş.',
  yourWords: 'Yazdıkların',
  kept: 'Sen silene kadar bu telefonda kalır.',
};
