import { describe, expect, test } from 'vitest';
import { DURESS_PIN, PIN, waitUntil } from '../support/check-ins';
import { startPhoneWithCheckIn } from '../support/test-phone';

async function queueOffline(kind: 'confirm' | 'extend', pins: (string | undefined)[] = [undefined]) {
  const phone = await startPhoneWithCheckIn({ hasPin: pins[0] !== undefined });
  phone.setDevice({ isOnline: false });
  for (const pin of pins) await phone.getCheckInState().submitAction(kind, pin);
  return {
    ...phone,
    async restoreConnection() {
      phone.setDevice({ isOnline: true });
      await phone.getCheckInState().syncCheckIn();
    },
  };
}

describe('"I\'m safe" with no signal', () => {
  test('leaves the check-in running on the phone', async () => {
    const phone = await queueOffline('confirm');
    expect(phone.getView().state).toBe('active');
    expect(phone.getCheckInState().queuedKinds).toEqual(['confirm']);
  });

  test('changes the reminders to say that it has not arrived', async () => {
    const phone = await queueOffline('confirm');
    await waitUntil(() =>
      expect(phone.notifications.get('check-in-reminder-2')?.title).toContain('has not reached us'),
    );
  });

  test('changes the notification at the deadline, which would ask her to press it again', async () => {
    const phone = await queueOffline('confirm');
    await waitUntil(() =>
      expect(phone.notifications.get('check-in-reminder-0')?.body).toContain('has not reached us'),
    );
  });

  test('is sent after a restart', async () => {
    const phone = await queueOffline('confirm');
    phone.restartApp();
    await phone.restoreConnection();
    await phone.server.advanceAndSend(16);
    expect(phone.server.listMessages()).toEqual([]);
  });

  test('is retried on a timer when the network reports no change', async () => {
    const phone = await startPhoneWithCheckIn();
    phone.setDevice({ packetLoss: 'requests' });
    phone.enterForeground();
    await phone.getCheckInState().submitAction('confirm');
    phone.setDevice({ packetLoss: 'none' });
    phone.server.clock.advanceMinutes(0.1);
    await waitUntil(() => expect(phone.getView().state).toBe('confirmed'));
  });

  test('becomes an all-clear when it arrives after the alert', async () => {
    const phone = await queueOffline('confirm');
    await phone.server.advanceAndSend(16);
    await phone.restoreConnection();
    await waitUntil(() => expect(phone.server.listMessages()[1]).toContain('The alert is over'));
  });
});

describe('Extend with no signal', () => {
  test('keeps the old deadline', async () => {
    const phone = await queueOffline('extend');
    expect(phone.getRemainingMinutes()).toBeCloseTo(15, 0);
  });

  test('extends once when the first response was lost', async () => {
    const phone = await startPhoneWithCheckIn();
    phone.setDevice({ packetLoss: 'responses' });
    await phone.getCheckInState().submitAction('extend');
    phone.setDevice({ packetLoss: 'none' });
    await phone.getCheckInState().submitAction('extend');
    expect(phone.getRemainingMinutes()).toBeCloseTo(45, 0);
  });

  test('is not reported when a queued confirmation has ended the check-in', async () => {
    const phone = await queueOffline('confirm');
    await phone.getCheckInState().submitAction('extend');
    await phone.restoreConnection();
    expect(phone.getCheckInState().rejection).toBeNull();
  });

  test('is reported as too late after the alert', async () => {
    const phone = await queueOffline('extend');
    await phone.server.advanceAndSend(16);
    await phone.restoreConnection();
    expect(phone.getCheckInState().rejection).toEqual({ kind: 'extend', reason: 'too-late' });
  });
});

describe('a queued PIN', () => {
  const WRONG_PIN = '73915482';

  test('is in secret storage only', async () => {
    const phone = await queueOffline('confirm', [WRONG_PIN]);
    expect(await phone.secrets.get('check-in-queue')).toContain(WRONG_PIN);
    expect(JSON.stringify([...phone.storage.values, phone.getCheckInState()])).not.toContain(WRONG_PIN);
  });

  test('is erased once it is sent', async () => {
    const phone = await queueOffline('confirm', [PIN]);
    await phone.restoreConnection();
    expect(await phone.secrets.get('check-in-queue')).toBeNull();
  });

  test('raises a notification when it is wrong', async () => {
    const phone = await queueOffline('confirm', [WRONG_PIN]);
    await phone.restoreConnection();
    expect(phone.notifications.get('check-in-rejection')?.title).toBe('Your check-in was not stopped');
  });

  test('is still reported as wrong after a restart', async () => {
    const phone = await queueOffline('confirm', [WRONG_PIN]);
    await phone.restoreConnection();
    phone.restartApp();
    expect(phone.getCheckInState().rejection).toEqual({ kind: 'confirm', reason: 'pin' });
  });

  test('can be corrected while offline', async () => {
    const phone = await queueOffline('confirm', [WRONG_PIN, PIN]);
    await phone.restoreConnection();
    expect(phone.getView().state).toBe('confirmed');
    expect(phone.getCheckInState().rejection).toBeNull();
  });

  test('raises the duress alert although the real PIN was entered after it', async () => {
    const phone = await queueOffline('confirm', [DURESS_PIN, PIN]);
    await phone.restoreConnection();
    await waitUntil(() => expect(phone.server.listMessages()[0]).toContain('silent alarm'));
  });
});

test('the duress PIN leaves the phone in the same state as the real PIN', async () => {
  async function captureStateAfter(pin: string) {
    const phone = await startPhoneWithCheckIn({ hasPin: true });
    await phone.getCheckInState().submitAction('confirm', pin);
    await phone.server.advanceAndSend(1);
    await phone.getCheckInState().syncCheckIn();
    const { id, startedAt, deadline, serverNow, ...view } = phone.getView();
    phone.storage.remove('server-clock-offset');
    return [view, JSON.stringify(phone.getCheckInState()), phone.storage.values, phone.notifications];
  }
  expect(await captureStateAfter(DURESS_PIN)).toEqual(await captureStateAfter(PIN));
});
