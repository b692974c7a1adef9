import { exportDiary } from '../../src/store/files/export';
import { planRestore, restore } from '../../src/store/files/restore';

const ignore = () => {};

/** The `files` service of a test phone, and the actions that use it. */
export const createFileActions = phone => {
  let sharedText;
  return {
    files: { share: async ({ parts }) => (sharedText = parts.join('')) },
    export: async kind => {
      await phone.dispatch(exportDiary(kind, ignore));
      return sharedText;
    },
    restore: async (text, bytes = text.length) => {
      const plan = await phone.dispatch(
        planRestore({ bytes, read: async () => text }, ignore),
      );
      await phone.dispatch(restore(plan, ignore));
      return plan;
    },
  };
};
