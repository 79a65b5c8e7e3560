import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {nativeImagePicker} from '../nativeImagePicker';

jest.mock('react-native-permissions', () =>
  jest.requireActual('../../../dev/testing/permissionsMock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const ASSET = {base64: 'AAAA', type: 'image/jpeg', fileSize: 3};

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(request).mockResolvedValue('granted');
  jest.mocked(launchCamera).mockResolvedValue({assets: [ASSET]});
  jest.mocked(launchImageLibrary).mockResolvedValue({assets: [ASSET]});
});
afterEach(() => jest.restoreAllMocks());

it.each(['camera', 'gallery'] as const)('returns the image from the %s', async source => {
  expect(await nativeImagePicker.pick(source)).toEqual({
    status: 'picked',
    image: {base64: 'AAAA', mimeType: 'image/jpeg', byteCount: 3},
  });
});

it('asks for at most 1,280 px', async () => {
  await nativeImagePicker.pick('gallery');
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({maxWidth: 1280, maxHeight: 1280}),
  );
});

it('reports the type image/jpg as image/jpeg', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({assets: [{...ASSET, type: 'image/jpg'}]});
  expect(await nativeImagePicker.pick('gallery')).toMatchObject({image: {mimeType: 'image/jpeg'}});
});

it.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'permissionDenied'],
  [{errorCode: 'camera_unavailable'}, 'unavailable'],
  [{errorCode: 'others'}, 'unavailable'],
  [{}, 'unavailable'],
] as const)('reports the response %j as %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);
  expect(await nativeImagePicker.pick('camera')).toEqual({status});
});

it.each([
  ['blocked', 'permissionDenied'],
  ['unavailable', 'unavailable'],
] as const)('reports a camera that is %s on iOS as %s', async (permission, status) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(request).mockResolvedValue(permission);
  expect(await nativeImagePicker.pick('camera')).toEqual({status});
});

it('requests no camera permission on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await nativeImagePicker.pick('camera');
  expect(request).not.toHaveBeenCalled();
});
