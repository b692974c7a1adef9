import { createContext } from 'react';

/** True while the app lock hides the diary. Sheets and dialogs draw above everything, so they ask too. */
export const LockedContext = createContext(false);
