import { getNightState, type LocalDate } from '@muhasabah/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { NightEntriesSheet } from '../components/entry/NightEntriesSheet';
import { getEntryKey } from '../store/diary/keys';
import { readNightEntries } from '../store/diary/thunks';
import { startByHand } from '../store/drafts/byHand';
import { useAppDispatch, useAppSelector } from './useStore';
import { useTask } from './useTask';

/** The caller must render `entryChooser`, which `openNight` shows for a night with several entries. */
export const useOpenNight = () => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { run } = useTask();
  const tonight = useAppSelector(state => state.device.tonight);
  const [chooserNight, setChooserNight] = useState<LocalDate | null>(null);

  const openEntry = (entry: { id: string; localDate: LocalDate }) =>
    navigation.navigate('Entry', { entryKey: getEntryKey(entry) });

  const openEditor = async (night: LocalDate) =>
    openEntry(await dispatch(startByHand(night)));

  const openNight = async (night: LocalDate) => {
    const { entries } = getNightState(await dispatch(readNightEntries(night)));
    if (entries.length > 1) {
      setChooserNight(night);
    } else if (entries[0]) {
      openEntry(entries[0]);
    } else if (night <= tonight) {
      await openEditor(night);
    }
  };

  return {
    openNight: (night: LocalDate) => run(() => openNight(night)),
    /** Opens the editor even if the night has imported entries. */
    writeNight: (night: LocalDate) => run(() => openEditor(night)),
    entryChooser: chooserNight && (
      <NightEntriesSheet
        night={chooserNight}
        onOpen={openEntry}
        onClose={() => setChooserNight(null)}
      />
    ),
  };
};
