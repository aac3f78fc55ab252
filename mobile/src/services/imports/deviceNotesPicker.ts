import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { StoredFile } from '../../domain/types';
import type { FileStore } from '../files/fileStore';
import { logWarning } from '../logging';
import type { NotesPicker } from './notesPicker';

/** Enough for the recognition of small print on a full page. */
const MAX_SIDE_PIXELS = 2500;
const JPEG_QUALITY = 0.85;
const PDF_MIME_TYPE = 'application/pdf';

/** Returns the URI of an upright JPEG without the original's metadata. */
async function downscalePhoto({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > MAX_SIDE_PIXELS) {
      context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
    }
    const image = await context.renderAsync();
    const result = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return result.uri;
  } finally {
    context.release();
  }
}

export function createDeviceNotesPicker({
  files,
  createId,
}: {
  files: FileStore;
  createId: () => string;
}): NotesPicker {
  async function storePhoto(asset: ImagePickerAsset): Promise<StoredFile> {
    // Android 9 and older cannot decode HEIC. The server reads it, or names what is wrong.
    const downscaledUri = await downscalePhoto(asset).catch((error: unknown) => {
      logWarning('Downscaling a photo failed, so the original is kept.', error);
      return null;
    });
    const photo = { name: `${createId()}.jpg`, mimeType: 'image/jpeg' };
    // The original is moved in either case, so that no copy of the notes stays in the cache.
    await files.moveFrom(asset.uri, photo.name);
    if (downscaledUri) await files.moveFrom(downscaledUri, photo.name);
    return photo;
  }

  /** In sequence, because a decoded photo takes tens of megabytes. */
  async function storePhotos({ assets }: ImagePickerResult): Promise<StoredFile[]> {
    const photos: StoredFile[] = [];
    for (const asset of assets ?? []) photos.push(await storePhoto(asset));
    return photos;
  }

  return {
    async takePhoto() {
      const { granted } = await requestCameraPermissionsAsync();
      return granted ? storePhotos(await launchCameraAsync({ mediaTypes: 'images' })) : 'denied';
    },

    // The system's photo picker needs no permission.
    choosePhotos: async (maxCount) =>
      storePhotos(
        await launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: true,
          orderedSelection: true,
          selectionLimit: maxCount,
        }),
      ),

    async choosePdf() {
      // The cache copy turns a short-lived `content://` URI into a file.
      const { assets } = await getDocumentAsync({
        type: PDF_MIME_TYPE,
        copyToCacheDirectory: true,
        base64: false,
      });
      const asset = assets?.[0];
      if (!asset) return null;
      const name = `${createId()}.pdf`;
      await files.moveFrom(asset.uri, name);
      const byteCount = asset.size ?? (await files.readBytes(name)).byteLength;
      return { name, mimeType: PDF_MIME_TYPE, displayName: asset.name, byteCount };
    },

    async recoverPendingPhotos() {
      const result = await getPendingResultAsync();
      if (result && 'code' in result) {
        throw new Error(`The pending picker result has error code "${result.code}".`);
      }
      return result ? storePhotos(result) : [];
    },

    createFormPart: async ({ name, mimeType }, uri) => ({ uri, name, type: mimeType }),
  };
}
