import { type Http, noContentSchema } from './http';

export const createEncryptionApi = (http: Http) => ({
  registerKey: (keyId: string) =>
    http(
      { method: 'PUT', url: `/account/encryption/${keyId}`, data: {} },
      noContentSchema,
    ),
  deleteDiary: (keyId: string) =>
    http(
      { method: 'DELETE', url: `/account/encryption/${keyId}` },
      noContentSchema,
    ),
});
