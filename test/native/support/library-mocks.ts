import { randomFillSync, randomUUID } from 'node:crypto';

const GRANTED = { status: 'granted', canAskAgain: true };

export function createNotificationsMock() {
  return {
    AndroidAudioUsage: { ALARM: 'alarm' },
    AndroidImportance: { HIGH: 'high' },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    getPermissionsAsync: jest.fn(async () => GRANTED),
    requestPermissionsAsync: jest.fn(async () => GRANTED),
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
  };
}

export function createCryptoMock() {
  return { randomUUID, getRandomValues: randomFillSync };
}

export function createAudioMock() {
  return {
    setAudioModeAsync: jest.fn(),
    createAudioPlayer: jest.fn(() => ({
      loop: false,
      play: jest.fn(),
      pause: jest.fn(),
      release: jest.fn(),
    })),
  };
}

export function createUnreachableStoreMock() {
  return {
    initConnection: jest.fn().mockRejectedValue(new Error('The store is unreachable.')),
    purchaseUpdatedListener: jest.fn(() => ({ remove: jest.fn() })),
  };
}
