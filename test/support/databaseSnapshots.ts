// In the order of their foreign keys.
const ACCOUNT_TABLES = [
  'users',
  'identities',
  'sign_ins',
  'checkpoints',
  'entries',
];

/** Dumps every account. Resolves to a function that restores the dump. */
export const takeSnapshot = async query => {
  const columns = ACCOUNT_TABLES.map(
    table =>
      `(select coalesce(json_agg(${table}), '[]')::text from ${table}) as ${table}`,
  );
  const [dump] = await query(`select ${columns}`);
  return async () => {
    await query('delete from users');
    for (const table of ACCOUNT_TABLES) {
      await query(
        `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`,
        [dump[table]],
      );
    }
  };
};
