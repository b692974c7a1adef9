import { getEntryKey } from '../../src/store/diary/keys';
import { startByHand } from '../../src/store/drafts/byHand';
import { draftChanged } from '../../src/store/drafts/slice';

/** Saves a hand-written entry on a test phone, and resolves to its key. */
export const writeByHand = async (phone, night, fields = {}) => {
  const draft = await phone.dispatch(startByHand(night));
  phone.dispatch(draftChanged({ id: draft.id, ...fields }));
  await phone.saveAs(draft.id, 'A quiet day.');
  return getEntryKey(draft);
};
