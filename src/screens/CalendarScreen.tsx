import type { SacredDate } from '@muhasabah/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CalendarSettingsSheet } from '../components/calendar/CalendarSettingsSheet';
import { MonthView } from '../components/calendar/MonthView';
import { SacredDateSheet } from '../components/calendar/SacredDateSheet';
import { UpcomingDates } from '../components/calendar/UpcomingDates';
import { IconButton, Screen, TabHeader } from '../components/common';
import { CurrentRamadanCard } from '../components/ramadan/CurrentRamadanCard';

export const CalendarScreen = () => {
  const { t } = useTranslation();
  const [showsMonth, setShowsMonth] = useState(false);
  const [showsSettings, setShowsSettings] = useState(false);
  const [opened, setOpened] = useState<SacredDate[]>([]);

  return (
    <Screen
      // Each view opens at its top, however far the other was scrolled.
      key={String(showsMonth)}
      header={
        <TabHeader title={t('common.tabs.calendar')}>
          <IconButton
            variant="round"
            icon={showsMonth ? 'view-agenda-outline' : 'calendar-month'}
            label={t(showsMonth ? 'calendar.upcoming' : 'calendar.monthView')}
            onPress={() => setShowsMonth(!showsMonth)}
          />
          <IconButton
            variant="round"
            icon="tune-variant"
            label={t('calendar.settings')}
            onPress={() => setShowsSettings(true)}
          />
        </TabHeader>
      }
    >
      {showsMonth ? (
        <MonthView onOpen={setOpened} />
      ) : (
        <>
          <CurrentRamadanCard />
          <UpcomingDates onOpen={setOpened} />
        </>
      )}
      <SacredDateSheet dates={opened} onClose={() => setOpened([])} />
      {showsSettings && (
        <CalendarSettingsSheet onClose={() => setShowsSettings(false)} />
      )}
    </Screen>
  );
};
