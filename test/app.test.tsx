import {
  act,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { App } from '../App';
import { storedRows } from '../dev/samples/storedRows';
import { createPhone } from './support/phone';

jest.mock('../src/api/reflect', () => ({
  reflectApi: () => ({
    turn: async ({ chat }) => ({
      end: false,
      message: `Question ${chat.messages.length}`,
    }),
    close: async () => ({
      deeds: [{ category: 'salah', description: 'Prayed Fajr', points: 10 }],
      diary: 'Today I prayed Fajr.',
      verse: { surah: 55, ayah: 60 },
    }),
  }),
}));

const PATIENCE = { timeout: 20_000 };
const find = text => screen.findByText(text, {}, PATIENCE);
const press = async name =>
  fireEventAsync.press(await screen.findByRole('button', { name }, PATIENCE));

beforeEach(() => jest.useFakeTimers());
afterEach(() => act(async () => jest.runOnlyPendingTimers()));

test('the whole app mounts as a phone app and saves a night', async () => {
  const phone = createPhone('');
  await renderAsync(<App services={phone.services()} />);

  await find('Begin');
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Tester');
  await press('Begin');
  await press('Start reflection');
  await press('Begin');
  await find('Question 0');
  fireEvent.changeText(screen.getByLabelText('Write a reply'), 'I prayed Fajr');
  await press('Send');
  await find('Question 2');
  await press('Finish');
  await find('Is the reward of goodness anything but goodness?');
  await press('Save');

  expect(await find('1-night streak')).toBeOnTheScreen();
  expect(phone.entriesOnDisk()).toMatchObject([
    { body: 'Today I prayed Fajr.', totalPoints: 10 },
  ]);
  expect(phone.taps).toEqual(['saved', 'streak']);
}, 180_000);

test('a failed read shows a retry screen, and the retry opens the diary', async () => {
  const phone = createPhone(
    '',
    storedRows({ profile: { displayName: 'Tester' } }),
  );
  phone.fails = kind => kind === 'read';
  await renderAsync(<App services={phone.services()} />);

  await find("Couldn't open your diary");
  phone.fails = () => false;
  await press('Try again');
  expect(await find('Tester')).toBeOnTheScreen();
});
