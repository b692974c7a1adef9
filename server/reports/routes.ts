import { reportSchema } from '@muhasabah/core';
import { OPEN_TO_GUESTS } from '../auth/signIns';
import type { Context } from '../context';
import { type Api, NO_CONTENT } from '../http/validation';
import { DAY, HOUR } from '../limits/limiter';
import { getNetwork } from '../limits/network';

export const addReportRoutes = (
  api: Api,
  { limiter, sendMail, settings }: Context,
): void => {
  api.post(
    '/reflect/report',
    {
      config: OPEN_TO_GUESTS,
      schema: {
        summary: "Mail one of the AI's texts to the operators",
        body: reportSchema,
        response: NO_CONTENT,
      },
    },
    async ({ body, ip }, reply) => {
      await limiter.consume(
        { subject: `reports:${getNetwork(ip)}`, max: 10, seconds: HOUR },
        { subject: 'reports', max: 1000, seconds: DAY },
      );
      await sendMail({
        to: settings.REPORT_EMAIL ?? settings.MAIL_FROM,
        subject: 'Muhasabah Diary: reported AI text',
        text: body.text,
      });
      return reply.code(204).send();
    },
  );
};
