import { DAY, HOUR, type Limit } from '../limits/limiter';
import { getNetwork } from '../limits/network';

export const getEmailSendLimit = (email: string): Limit => ({
  subject: `code-sends:${email}`,
  max: 5,
  seconds: HOUR,
});

export const getEmailFailureLimit = (email: string): Limit => ({
  subject: `code-failures:${email}`,
  max: 20,
  seconds: DAY,
});

export const getNetworkSendLimit = (ip: string): Limit => ({
  subject: `code-sends:${getNetwork(ip)}`,
  max: 200,
  seconds: HOUR,
});

export const getNetworkAttemptLimit = (ip: string): Limit => ({
  subject: `sign-ins:${getNetwork(ip)}`,
  max: 1000,
  seconds: HOUR,
});
