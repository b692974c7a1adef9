import type { ramadan as english } from '../en/ramadan';
import type { Translation } from '../translation';

export const ramadan: Translation<typeof english, 'ar'> = {
  title: 'رمضانك',
  greeting: '{{greeting}} يا {{name}}',
  nights_zero: 'لا ليالي',
  nights_one: 'ليلة واحدة',
  nights_two: 'ليلتان',
  nights_few: '{{count, number}} ليالٍ',
  nights_many: '{{count, number}} ليلة',
  nights_other: '{{count, number}} ليلة',
  lastTen: 'العشر الأواخر',
  written: 'الليالي المدوَّنة',
  fasts: 'أيام الصيام',
  tarawih: 'ليالي التراويح',
  ownWords: 'من كلماتك',
  quote: '«{{text}}»',
  night: 'ليلة {{night, number}}',
  empty:
    'تُجمع هنا يومياتك في رمضان. وما زال بالإمكان تدوين أي ليلة مضت من التقويم.',
  excused: 'لديّ عذر',
  excusedText: 'بلا أسئلة عن الصلاة أو الصيام، وبلا هدف يومي',
  privateNote:
    'هذا سجل شخصي وليس فتوى. يبقى على هذا الهاتف وفي نسخته الاحتياطية، ولا يُحفظ في حسابك.',
  makeUp: {
    title: 'قضاء الصيام',
    offer: 'تسجيل أيام الفطر في رمضان',
    owed_zero: 'لا أيام للقضاء',
    owed_one: 'يوم واحد للقضاء',
    owed_two: 'يومان للقضاء',
    owed_few: '{{count, number}} أيام للقضاء',
    owed_many: '{{count, number}} يومًا للقضاء',
    owed_other: '{{count, number}} يوم للقضاء',
    noHurry: 'متى تيسّر لك',
    allDone: 'اكتمل القضاء',
    oneDone: 'قضيت يومًا',
    counted: 'سُجّل يوم من القضاء',
    choose: 'يمكن تحديد الأيام التي فاتك صيامها، أيًّا كان السبب.',
    madeUp: 'ما قُضي حتى الآن: {{total, number}}',
    fromEntries: 'يُحتسب أيضًا صيام القضاء المدوَّن في اليوميات.',
    undoOne: 'إنقاص يوم',
  },
};
