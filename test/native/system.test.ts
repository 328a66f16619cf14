import { dialler } from '@travel-safety/app/src/device/dialler';
import { smsComposer } from '@travel-safety/app/src/device/sms-composer';
import { system } from '@travel-safety/app/src/device/system';
import { setStringAsync } from 'expo-clipboard';
import { sendSMSAsync } from 'expo-sms';
import { Linking, Share } from 'react-native';

jest.mock('expo-sms');
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test.each([
  ['116 006', 'tel:116006'],
  ['+995 (32) 227-70-00', 'tel:+995322277000'],
])('dialling %s opens %s', async (number, expectedUrl) => {
  await dialler.dialNumber(number);
  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('dialling rejects on a device with no dialler', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
  await expect(dialler.dialNumber('112')).rejects.toThrow('Unable to open URL');
});

test.each(['sent', 'cancelled', 'unknown'])(
  'the composer result %s is passed on unchanged',
  async (result) => {
    jest.mocked(sendSMSAsync).mockResolvedValue({ result });
    expect(await smsComposer.composeSms(['+995555123456'], 'Help')).toBe(result);
  },
);

test('shareText opens the share sheet with the text', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await system.shareText('Help');
  expect(Share.share).toHaveBeenCalledWith({ message: 'Help' });
});

test('copyText writes to the clipboard', async () => {
  await system.copyText('Help');
  expect(setStringAsync).toHaveBeenCalledWith('Help');
});
