import { photoLibrary } from '@travel-safety/app/src/device/photo-library';
import { launchImageLibrary } from 'react-native-image-picker';

const mockContentByUri = new Map<string, string>();

jest.mock('expo-crypto', () => require('./support/library-mocks').createCryptoMock());
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('expo-file-system', () => {
  class MemoryEntry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
    }
    get exists() {
      return this.list().length > 0;
    }
    create() {}
    list() {
      return [...mockContentByUri.keys()]
        .filter((uri) => uri.startsWith(this.uri))
        .map((uri) => new MemoryEntry(uri));
    }
    base64() {
      return Promise.resolve(mockContentByUri.get(this.uri));
    }
    delete() {
      mockContentByUri.delete(this.uri);
    }
    moveSync(destination) {
      mockContentByUri.set(destination.uri, mockContentByUri.get(this.uri));
      this.delete();
    }
  }
  return { File: MemoryEntry, Directory: MemoryEntry, Paths: { document: { uri: 'file:///documents' } } };
});

function mockPickedPhotos(...contents: string[]) {
  const assets = contents.map((content, index) => {
    const uri = `file:///cache/${index}.jpg`;
    mockContentByUri.set(uri, content);
    return { uri };
  });
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets });
}

beforeEach(() => mockContentByUri.clear());

test('a picked photo moves from the cache to the documents directory', async () => {
  mockPickedPhotos('first');
  const [photoId] = await photoLibrary.pickPhotos(3);
  expect([...mockContentByUri.keys()]).toEqual([`file:///documents/photos/${photoId}.jpg`]);
  expect(await photoLibrary.readBase64(photoId)).toBe('first');
});

test('the picker is asked for resized photos that are not HEIC', async () => {
  mockPickedPhotos();
  await photoLibrary.pickPhotos(2);
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({
      selectionLimit: 2,
      maxWidth: 1600,
      quality: 0.8,
      assetRepresentationMode: 'compatible',
    }),
  );
});

test('photos beyond maxCount are ignored', async () => {
  mockPickedPhotos('first', 'second');
  expect(await photoLibrary.pickPhotos(1)).toHaveLength(1);
});

test('cancelling picks nothing', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
  expect(await photoLibrary.pickPhotos(3)).toEqual([]);
});

test('a picker error rejects', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'permission' });
  await expect(photoLibrary.pickPhotos(3)).rejects.toThrow('permission');
});

test('deleteCopiesExcept keeps only the listed photos', async () => {
  mockPickedPhotos('first', 'second');
  const [keptId] = await photoLibrary.pickPhotos(3);
  photoLibrary.deleteCopiesExcept([keptId]);
  expect([...mockContentByUri.keys()]).toEqual([photoLibrary.findUri(keptId)]);
});
