import { existsSync, readdirSync } from 'node:fs';
import { device } from '../../../test/phone/device';
import { eventually, openDressedTrip, tap } from '../../../test/phone/steps';

const native = () => require('react-native');
const failSaving = fields =>
  jest
    .spyOn(native().NativeModules.RNCCameraRoll, 'saveToCameraRoll')
    .mockRejectedValue(Object.assign(new Error('No'), fields));

async function saveAndSee(toast) {
  device().toasts.length = 0;
  await tap('Save to photos');
  await eventually(() => expect(device().toasts).toEqual([toast]));
}

afterEach(() => jest.restoreAllMocks());

test('without access to photos the card is not saved, and can still be shared', async () => {
  await openDressedTrip();
  await tap('Share');
  const { NativeModules, PermissionsAndroid, Platform } = native();
  if (Platform.OS === 'ios') failSaving({ code: 'E_PHOTO_LIBRARY_AUTH_DENIED', domain: 'RCTErrorDomain' });
  else {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(28);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');
  }
  await saveAndSee('No access to photos. You can still share.');
  expect(readdirSync(device().folders.photoLibrary)).toEqual([]);

  NativeModules.RNShare.isBase64File = async () => false;
  const sheet = jest.spyOn(NativeModules.RNShare, 'open');
  await tap('Share');
  await eventually(() => expect(sheet).toHaveBeenCalledTimes(1));
  const [{ url, urls = [url], type }] = sheet.mock.calls[0];
  expect([urls, type]).toEqual([[`file://${device().folders.caches}/cards/spring-break-tag.png`], 'image/png']);
  expect(existsSync(new URL(urls[0]))).toBe(true);
});

test('a card that was saved but cannot be read back counts as saved, and a refusal by Photos does not', async () => {
  await openDressedTrip();
  await tap('Share');
  failSaving({ code: 'E_UNABLE_TO_SAVE', domain: 'RCTErrorDomain' });
  await saveAndSee('Saved to photos');
  failSaving({ code: 'E_UNABLE_TO_SAVE', domain: 'PHPhotosErrorDomain' });
  await saveAndSee('The card couldn’t be made. Please try again.');
});
