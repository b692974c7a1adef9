/** Names the database on the phone. Changing it would hide every stored diary. */
export const STORAGE_NAME = 'muhasabah';
