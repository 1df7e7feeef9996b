import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

export interface PhotoService {
  /** Returns the local URIs of the chosen photos; none if the user cancels. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<string[] | 'permissionDenied'>;
  /** Returns the URI of a JPEG copy whose longest side is at most MAX_PHOTO_SIDE. */
  compressPhoto(uri: string): Promise<string>;
  /** Returns the value under which FormData uploads the JPEG file at `uri`. */
  createUploadPart(uri: string): Promise<Blob>;
  /** Deletes the app's cached photos and its copies of picked ones. */
  eraseLocalPhotos(): Promise<void>;
}

const MAX_PHOTO_SIDE = 1600;
const JPEG_QUALITY = 0.85;
const COPY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

export const devicePhotoService: PhotoService = {
  async pickPhotos(source, maxCount) {
    // The system's library picker needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return 'permissionDenied';
    }
    const { assets } =
      source === 'camera'
        ? await ImagePicker.launchCameraAsync()
        : await ImagePicker.launchImageLibraryAsync({
            allowsMultipleSelection: maxCount > 1,
            selectionLimit: maxCount,
            orderedSelection: true,
          });
    return (assets ?? []).map((asset) => asset.uri);
  },

  async compressPhoto(uri) {
    const context = ImageManipulator.manipulate(uri);
    const original = await context.renderAsync();
    const longestSide = original.width >= original.height ? 'width' : 'height';
    if (original[longestSide] > MAX_PHOTO_SIDE) context.resize({ [longestSide]: MAX_PHOTO_SIDE });
    const resized = await context.renderAsync();
    const jpegFile = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // The garbage collector would free the native bitmaps too late for a batch of photos.
    for (const nativeObject of [context, original, resized]) nativeObject.release();
    return jpegFile.uri;
  },

  // React Native's FormData streams a file from this descriptor, which the DOM types don't know.
  createUploadPart: async (uri) =>
    ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,

  async eraseLocalPhotos() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    for (const name of COPY_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
