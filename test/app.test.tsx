import {
  act,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { App } from '../App';
import { sampleEntries } from '../dev/samples/diary';
import { storedRows } from '../dev/samples/storedRows';
import { TestLoginButton } from '../dev/standIns/TestLoginButton';
import { uploadedEntries } from './support/fakeApi';
import { createPhone } from './support/phone';

jest.mock('../src/api', () => require('./support/fakeApi'));
jest.setTimeout(180_000);

const QUERY_OPTIONS = { timeout: 20_000 };
const [GUEST_ENTRY] = sampleEntries({
  count: 1,
  lastNight: '2027-01-06',
  languages: ['en'],
});

const findText = text => screen.findByText(text, {}, QUERY_OPTIONS);
const pressButton = async name =>
  fireEventAsync.press(
    await screen.findByRole('button', { name }, QUERY_OPTIONS),
  );
const openTab = async name =>
  fireEventAsync.press(await screen.findByRole('tab', { name }, QUERY_OPTIONS));

const renderApp = phone =>
  renderAsync(
    <App services={{ ...phone.services(), ProviderButton: TestLoginButton }} />,
  );
const createOnboardedPhone = () =>
  createPhone(
    '',
    storedRows({ profile: { displayName: 'Tester' }, entries: [GUEST_ENTRY] }),
  );

beforeEach(() => {
  jest.useFakeTimers();
  uploadedEntries.clear();
});
afterEach(() => act(async () => jest.runOnlyPendingTimers()));

test('a new user completes onboarding and saves a night', async () => {
  const phone = createPhone('');
  await renderApp(phone);

  await findText('Begin');
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Tester');
  await pressButton('Begin');
  await pressButton('Start reflection');
  await pressButton('Begin');
  await findText('Question 0');
  fireEvent.changeText(screen.getByLabelText('Write a reply'), 'I prayed Fajr');
  await pressButton('Send');
  await findText('Question 2');
  await pressButton('Finish');
  await findText('Is the reward of goodness anything but goodness?');
  await pressButton('Save');

  expect(await findText('1-night streak')).toBeOnTheScreen();
  expect(phone.entriesOnDisk()).toMatchObject([
    { body: 'Today I prayed Fajr.', totalPoints: 10 },
  ]);
  expect(phone.taps).toEqual(['saved', 'streak']);
});

test('sign-in uploads the guest entries', async () => {
  await renderApp(createOnboardedPhone());

  await openTab('Settings');
  await pressButton(/Sign in/);
  await pressButton('Continue with Apple');
  await findText('Up to date');

  expect([...uploadedEntries.keys()]).toEqual([GUEST_ENTRY.id]);
});

test('the Calendar tab renders sacred dates', async () => {
  await renderApp(createOnboardedPhone());

  await openTab('Calendar');

  expect(await findText('Laylatul Qadr')).toBeOnTheScreen();
});

test('the Diary tab opens the reports', async () => {
  await renderApp(createOnboardedPhone());

  await openTab('Diary');
  await pressButton('Looking back');

  expect(await findText('Deeds by category')).toBeOnTheScreen();
});

test('a retry after a failed storage read opens the diary', async () => {
  const phone = createOnboardedPhone();
  phone.fails = kind => kind === 'read';
  await renderApp(phone);

  await findText("Couldn't open your diary");
  phone.fails = () => false;
  await pressButton('Try again');

  expect(await findText('Tester')).toBeOnTheScreen();
});
