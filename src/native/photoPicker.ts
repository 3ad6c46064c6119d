import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { PhotoPicker, PhotoPickResult } from '../core/device/media.types';

const IOS_DISMISSAL_DURATION_MS = 500;

function translateResponse(response: ImagePickerResponse): PhotoPickResult {
  if (response.didCancel) return { status: 'cancelled' };
  if (response.errorCode === 'permission') return { status: 'denied' };
  if (response.errorCode === 'camera_unavailable') return { status: 'unavailable' };
  const uri = response.assets?.[0]?.uri;
  if (!uri) throw new Error(`The image picker returned no photo: ${response.errorMessage}`);
  return { status: 'picked', uri };
}

async function takePhoto(): Promise<PhotoPickResult> {
  // Without permission, iOS shows a black preview and reports no error.
  // Android opens the system's camera app, which needs no permission.
  if (Platform.OS === 'ios') {
    const permission = await request(PERMISSIONS.IOS.CAMERA);
    if (permission === RESULTS.UNAVAILABLE) return { status: 'unavailable' };
    if (permission !== RESULTS.GRANTED) return { status: 'denied' };
  }
  return translateResponse(await launchCamera({ mediaType: 'photo' }));
}

async function choosePhoto(): Promise<PhotoPickResult> {
  const response = await launchImageLibrary({ mediaType: 'photo' });
  // On iOS the library responds while its picker is still closing, when a modal can fail to open.
  if (Platform.OS === 'ios') {
    await new Promise<void>(resolve => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
  }
  return translateResponse(response);
}

export const photoPicker: PhotoPicker = {
  pickPhoto: source => (source === 'camera' ? takePhoto() : choosePhoto()),
};
