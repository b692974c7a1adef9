import { execFileSync } from 'node:child_process';

export const CHROMIUM = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-MY',
  timezoneId: 'Asia/Kuala_Lumpur',
};
