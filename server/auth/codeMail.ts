import { CODE_MINUTES, type Language } from '@muhasabah/core';
import type { Mail } from '../mail/mailer';

const WORDS: Record<Language, { subject: string; note: string }> = {
  en: {
    subject: 'Your Muhasabah Diary sign-in code',
    note: `It works once, for ${CODE_MINUTES} minutes. Never share it. If you didn't ask for it, ignore this email.`,
  },
  ms: {
    subject: 'Kod log masuk Muhasabah Diary anda',
    note: `Kod ini sah sekali sahaja, selama ${CODE_MINUTES} minit. Jangan kongsi kod ini dengan sesiapa. Jika anda tidak memintanya, abaikan e-mel ini.`,
  },
  id: {
    subject: 'Kode masuk Muhasabah Diary',
    note: `Kode ini hanya bisa dipakai satu kali dan berlaku selama ${CODE_MINUTES} menit. Jangan bagikan ke siapa pun. Jika kamu tidak memintanya, abaikan email ini.`,
  },
  ar: {
    subject: 'رمز الدخول إلى تطبيق محاسبة النفس',
    note: `يصلح الرمز مرة واحدة خلال ${CODE_MINUTES} دقائق. يُرجى عدم مشاركته، وتجاهل هذه الرسالة إن لم يكن الطلب منك.`,
  },
  tr: {
    subject: 'Muhasabah Diary giriş kodun',
    note: `Kod ${CODE_MINUTES} dakika içinde bir kez kullanılabilir. Kimseyle paylaşma. Sen istemediysen bu e-postayı yok say.`,
  },
};

// The code stays out of the subject, which lock screens and mail logs show.
export const codeMail = (
  to: string,
  code: string,
  language: Language,
): Mail => {
  const { subject, note } = WORDS[language];
  return { to, subject, text: `${subject}:\n\n${code}\n\n${note}\n` };
};
