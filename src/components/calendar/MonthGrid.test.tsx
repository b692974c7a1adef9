import { configureStore } from '@reduxjs/toolkit';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { Provider } from 'react-redux';
import { PASSIVE_SERVICES } from '../../../test/support/passiveServices';
import { AppearanceProvider } from '../../context/AppearanceProvider';
import { ServicesContext } from '../../context/ServicesContext';
import { MonthGrid } from './MonthGrid';

const Grid = () => {
  const [month, setMonth] = useState('2028-01');
  return (
    <MonthGrid
      month={month}
      onChangeMonth={setMonth}
      lastMonth="2028-02"
      renderDay={date => <Text>{date}</Text>}
    />
  );
};

const showIn = countryCode =>
  render(
    <Provider
      store={configureStore({
        reducer: () => ({
          profile: { countryCode },
          device: { today: '2027-01-07' },
        }),
      })}
    >
      <ServicesContext value={PASSIVE_SERVICES}>
        <AppearanceProvider language="en" theme="light">
          <Grid />
        </AppearanceProvider>
      </ServicesContext>
    </Provider>,
  );

test('turns as far as the last month, and back', () => {
  showIn('MY');
  fireEvent.press(screen.getByLabelText('Next month'));
  expect(screen.getAllByText(/^2028-/)).toHaveLength(29);
  expect(screen.getByLabelText('Next month')).toBeDisabled();

  fireEvent.press(screen.getByLabelText('Previous month'));
  fireEvent.press(screen.getByLabelText('Previous month'));
  expect(screen.getByText('December 2027')).toBeOnTheScreen();
  expect(screen.getAllByText(/^2027-12/)).toHaveLength(31);
});

test.each([
  ['MY', 'Mon'],
  ['SA', 'Sun'],
  ['EG', 'Sat'],
])('weeks in %s start on %s', (country, weekday) => {
  showIn(country);
  const [first] = screen.getAllByText(/^[A-Z][a-z]{2}$/, {
    includeHiddenElements: true,
  });
  expect(first).toHaveTextContent(weekday);
});
