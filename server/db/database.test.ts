import { userInfo } from 'node:os';
import pg from 'pg';
import { openDatabase } from './database';

jest.mock('node:os', () => ({
  userInfo: jest.fn(() => {
    throw new Error('uv_os_get_passwd returned ENOENT');
  }),
}));

// The pool connects at its first query, so these tests open no connection.
describe('with no system user', () => {
  beforeAll(() => {
    delete process.env.PGUSER;
    pg.defaults.user = undefined;
  });

  test('an address that names a user needs no lookup', async () => {
    await openDatabase('postgres://diary@127.0.0.1/diary', 1000).close();
    expect(userInfo).not.toHaveBeenCalled();
  });

  test('an address that names no user is refused', () => {
    expect(() => openDatabase('postgres://127.0.0.1/diary', 1000)).toThrow(
      'DATABASE_URL must name a user.',
    );
  });
});
