import { type MonthKey, monthOf } from '@muhasabah/core';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveKeys } from '../../hooks/useLiveKeys';
import { useAppSelector } from '../../hooks/useStore';
import { type EntryKey, getKeyDate } from '../../store/diary/keys';
import {
  IconButton,
  MenuButton,
  Sheet,
  type SheetHandle,
  TabHeader,
} from '../common';
import { MonthPicker } from './MonthPicker';

interface DiaryHeaderProps {
  /** Set while the list shows the results of a search. */
  resultKeys?: EntryKey[];
  firstMonth: MonthKey | null;
  onJump: (month: MonthKey) => void;
}

const MonthChoices = ({ resultKeys, firstMonth, onJump }: DiaryHeaderProps) => {
  const liveKeys = useLiveKeys();
  const tonight = useAppSelector(state => state.device.tonight);
  const allKeys = useAppSelector(state => state.diary.keys);
  const keys = resultKeys ?? liveKeys ?? allKeys;
  const latestMonth = monthOf(keys[0] ? getKeyDate(keys[0]) : tonight);
  return (
    <MonthPicker
      keys={keys}
      month={firstMonth ?? latestMonth}
      onPick={onJump}
    />
  );
};

export const DiaryHeader = ({ onJump, ...list }: DiaryHeaderProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEmpty = useAppSelector(state => state.diary.keys.length === 0);
  const sheet = useRef<SheetHandle>(null);
  const [isSheetOpen, setSheetOpen] = useState(false);

  const handleJump = (month: MonthKey) => {
    onJump(month);
    sheet.current?.close();
  };

  return (
    <TabHeader title={t('common.tabs.diary')}>
      <IconButton
        variant="round"
        icon="calendar-month-outline"
        label={t('diary.goToMonth')}
        disabled={isEmpty || list.resultKeys?.length === 0}
        onPress={() => setSheetOpen(true)}
      />
      <IconButton
        variant="round"
        icon="chart-box-outline"
        label={t('lookBack.title')}
        onPress={() => navigation.navigate('LookBack')}
      />
      <MenuButton
        items={[
          {
            icon: 'book-open-page-variant',
            title: t('book.title'),
            onPress: () => navigation.navigate('Book'),
          },
          {
            icon: 'delete-clock-outline',
            tone: 'secondary',
            title: t('trash.title'),
            onPress: () => navigation.navigate('RecentlyDeleted'),
          },
        ]}
      />
      {isSheetOpen && (
        <Sheet
          ref={sheet}
          title={t('diary.goToMonth')}
          onClose={() => setSheetOpen(false)}
        >
          <MonthChoices {...list} onJump={handleJump} />
        </Sheet>
      )}
    </TabHeader>
  );
};
