import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Platform as OperatingSystem } from 'react-native';
import Share from 'react-native-share';
import { toDataUrl } from '../../data/dataUrl';
import type { Files } from '../../domain/files';

export const nativeFiles: Files = {
  async pickDocument(kind) {
    try {
      // Providers label CSV files inconsistently, so spreadsheets are not filtered by type.
      const [{ uri, name, size, type }] = await pick({
        type: kind === 'pdf' ? types.pdf : types.allFiles,
      });
      return {
        name: name ?? kind,
        sizeBytes: size ?? 0,
        formPart: { uri, name: 'upload', type: type ?? 'application/octet-stream' },
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
  async saveFile(file) {
    await Share.open({
      url: toDataUrl(file),
      type: file.mediaType,
      // On Android the library appends the media type's extension.
      filename: OperatingSystem.OS === 'android' ? file.name.replace(/\.\w+$/, '') : file.name,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
