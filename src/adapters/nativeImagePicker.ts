import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {PERMISSIONS, request} from 'react-native-permissions';
import type {ImagePicker, ImagePickResult} from '@/di';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 1280,
  maxHeight: 1280,
  quality: 0.7,
  includeBase64: true,
  // Converts HEIC, which the server cannot decode, to JPEG.
  assetRepresentationMode: 'compatible',
} as const;

function toPickResult({didCancel, errorCode, assets}: ImagePickerResponse): ImagePickResult {
  if (didCancel) {
    return {status: 'cancelled'};
  }
  if (errorCode === 'permission') {
    return {status: 'permissionDenied'};
  }
  const {base64, type, fileSize} = assets?.[0] ?? {};
  if (!base64 || !type || fileSize === undefined) {
    return {status: 'unavailable'};
  }
  // iOS reports JPEG with the unregistered type image/jpg.
  const mimeType = type === 'image/jpg' ? 'image/jpeg' : type;
  return {status: 'picked', image: {base64, mimeType, byteCount: fileSize}};
}

async function takePhoto(): Promise<ImagePickResult> {
  // Android's camera app needs no permission. Without one, iOS opens a black viewfinder.
  const permission = Platform.OS === 'ios' ? await request(PERMISSIONS.IOS.CAMERA) : 'granted';
  if (permission !== 'granted') {
    return {status: permission === 'unavailable' ? 'unavailable' : 'permissionDenied'};
  }
  return toPickResult(await launchCamera(PICKER_OPTIONS));
}

export const nativeImagePicker: ImagePicker = {
  pick: async source =>
    source === 'camera' ? takePhoto() : toPickResult(await launchImageLibrary(PICKER_OPTIONS)),
};
