import type { TFunction } from 'i18next';

export const formatCorrection = (t: TFunction, days: number): string =>
  days === 0
    ? t('calendar.correction.none')
    : t(`calendar.correction.${days > 0 ? 'ahead' : 'behind'}`, {
        count: Math.abs(days),
      });
