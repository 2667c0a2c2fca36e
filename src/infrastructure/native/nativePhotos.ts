import { ApiError } from '@menkou/contract';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { Photos, PickedFile } from '../../domain/files';
import { requestCameraAccess } from './nativePermissions';

// The server refuses HEIC. The picker converts it to JPEG given this mode and a quality below 1.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  quality: 0.8,
  maxWidth: 2048,
  maxHeight: 2048,
} as const;

function readAssets({ assets = [], errorCode, errorMessage }: ImagePickerResponse): PickedFile[] {
  if (errorCode) {
    throw new Error(`Image picker failed with ${errorCode}: ${errorMessage}`);
  }
  return assets.map(({ uri, fileSize = 0 }) => ({
    name: 'photo.jpg',
    sizeBytes: fileSize,
    previewUri: uri,
    formPart: { uri, name: 'photo.jpg', type: 'image/jpeg' },
  }));
}

export const nativePhotos: Photos = {
  pickPhotos: async selectionLimit =>
    readAssets(await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit })),
  async takePhoto() {
    if (!(await requestCameraAccess())) {
      throw new ApiError('cameraDenied');
    }
    return readAssets(await launchCamera(PICKER_OPTIONS));
  },
};
