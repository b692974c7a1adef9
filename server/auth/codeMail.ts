import { CODE_MINUTES, type CodeRequest, type Language } from '@muhasabah/core';
import type { Mail } from '../mail/mailer';

export type CodePurpose = 'signIn' | 'deletion';

const SUBJECTS: Record<CodePurpose, Record<Language, string>> = {
  signIn: {
    en: 'Your Muhasabah Diary sign-in code',
    ms: 'Kod log masuk Muhasabah Diary anda',
    id: 'Kode masuk Muhasabah Diary',
    ar: 'رمز الدخول إلى تطبيق محاسبة النفس',
    tr: 'Muhasabah Diary giriş kodun',
  },
  deletion: {
    en: 'Your code to delete your Muhasabah Diary account',
    ms: 'Kod untuk memadam akaun Muhasabah Diary anda',
    id: 'Kode untuk menghapus akun Muhasabah Diary',
    ar: 'رمز حذف حسابك في تطبيق محاسبة النفس',
    tr: 'Muhasabah Diary hesabını silme kodun',
  },
};

const NOTES: Record<Language, string> = {
  en: `It works once, for ${CODE_MINUTES} minutes. Never share it. If you didn't ask for it, ignore this email.`,
  ms: `Kod ini sah sekali sahaja, selama ${CODE_MINUTES} minit. Jangan kongsi kod ini dengan sesiapa. Jika anda tidak memintanya, abaikan e-mel ini.`,
  id: `Kode ini hanya bisa dipakai satu kali dan berlaku selama ${CODE_MINUTES} menit. Jangan bagikan ke siapa pun. Jika kamu tidak memintanya, abaikan email ini.`,
  ar: `يصلح الرمز مرة واحدة خلال ${CODE_MINUTES} دقائق. يُرجى عدم مشاركته، وتجاهل هذه الرسالة إن لم يكن الطلب منك.`,
  tr: `Kod ${CODE_MINUTES} dakika içinde bir kez kullanılabilir. Kimseyle paylaşma. Sen istemediysen bu e-postayı yok say.`,
};

// The code stays out of the subject, which lock screens and mail logs show.
export const createCodeMail = (
  purpose: CodePurpose,
  { email, language }: CodeRequest,
  code: string,
): Mail => {
  const subject = SUBJECTS[purpose][language];
  const text = `${subject}:\n\n${code}\n\n${NOTES[language]}\n`;
  return { to: email, subject, text };
};
