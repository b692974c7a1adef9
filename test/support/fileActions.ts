import { exportDiary } from '../../src/store/files/export';
import { planFile } from '../../src/store/files/filePlan';
import { importEntries } from '../../src/store/files/import';
import { restoreBackup } from '../../src/store/files/restore';

const ignoreProgress = () => {};

/** `contents` is text or bytes. */
export const toPickedFile = contents => {
  const bytes = new Uint8Array(Buffer.from(contents));
  return {
    byteCount: bytes.length,
    readBytes: async (position, length) =>
      bytes.subarray(position, position + length),
  };
};

/** The `files` service of a test phone, and the actions that use it. */
export const createFileActions = phone => {
  let sharedText;
  const previewFile = file => phone.dispatch(planFile(file, ignoreProgress));
  const applyPlan = (plan, choices = {}) =>
    phone.dispatch(
      plan.kind === 'backup'
        ? restoreBackup(plan, choices, ignoreProgress)
        : importEntries(plan, ignoreProgress),
    );
  return {
    files: {
      share: async ({ parts }) => {
        sharedText = '';
        for await (const part of parts) {
          sharedText += part;
        }
      },
    },
    export: async kind => {
      await phone.dispatch(exportDiary(kind, ignoreProgress));
      return sharedText;
    },
    previewFile,
    applyPlan,
    /** Restores a backup or imports an export, and resolves to the plan. */
    restore: async (contents, choices) => {
      const plan = await previewFile(toPickedFile(contents));
      await applyPlan(plan, choices);
      return plan;
    },
  };
};
