import { renderApp } from './support/render-app';
import { act, screen, userEvent } from '@testing-library/react-native';
import { MINUTE_MS } from '@travel-safety/domain/time/units';
import { router } from 'expo-router';
import { sendSMSAsync } from 'expo-sms';
import { AccessibilityInfo, Platform } from 'react-native';
import { NINO } from '../support/sample-contacts';

const START_TIME = '2027-01-08T10:00:00.000Z';
const RUNNING_CHECK_IN = {
  id: '6f1f0c1e-3b0a-4a53-9d55-0c6f4a1b7a10',
  state: 'active',
  startedAt: START_TIME,
  deadline: '2027-01-08T10:15:00.000Z',
  serverNow: START_TIME,
  travellerName: 'Anna',
  note: null,
  location: null,
  contacts: [{ ...NINO, status: 'waiting', isRetrying: false }],
  hasPin: false,
  isAllClearQueued: false,
};

const announce = jest.mocked(
  Platform.OS === 'ios'
    ? AccessibilityInfo.announceForAccessibilityWithOptions
    : AccessibilityInfo.announceForAccessibility,
);

jest.useFakeTimers();

beforeEach(() => {
  jest.setSystemTime(new Date(START_TIME));
  announce.mockClear();
});

function listAnnouncements() {
  return announce.mock.calls.map(([message]) => message);
}

async function openSosSheet() {
  await renderApp();
  await userEvent.press(screen.getByRole('button', { name: 'SOS' }));
}

async function openCountdown() {
  await renderApp({ 'check-in': RUNNING_CHECK_IN });
  await act(async () => router.push('/check-in'));
}

test('the SOS button has a hint in her language', async () => {
  await renderApp({ 'settings.lang': 'ru' });
  expect(screen.getByRole('button', { name: 'SOS' }).props.accessibilityHint).toMatch(/[а-я].*112/);
});

test('the SOS sheet is announced when it opens', async () => {
  await openSosSheet();
  expect(listAnnouncements()).toEqual(['Get help now']);
});

test('the outcome of Share location is announced', async () => {
  jest.mocked(sendSMSAsync).mockResolvedValue({ result: 'cancelled' });
  await openSosSheet();
  await userEvent.press(screen.getByRole('button', { name: /Share location/ }));
  await screen.findByText('You closed the message');
  expect(listAnnouncements().at(-1)).toContain('You closed the message');
});

test('the countdown announces its deadline once, and no tick', async () => {
  await openCountdown();
  await act(async () => jest.advanceTimersByTime(MINUTE_MS));
  expect(listAnnouncements()).toEqual(['Alert at 14:15 Georgia time']);
});

test('the countdown is one element, labelled in whole minutes', async () => {
  await openCountdown();
  await act(async () => jest.advanceTimersByTime(MINUTE_MS));
  expect(screen.getByRole('timer')).toHaveAccessibleName('14 min left');
});
