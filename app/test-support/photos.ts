import { pressButton } from './renderApp';

export function buildPhotoUrl(name) {
  return `http://api.test/media/${name}.jpg`;
}

/** A photo service whose picker returns `photoCount` photos. */
export function createPhotoService({ photoCount = 1, ...overrides } = {}) {
  return {
    pickPhotos: async () =>
      Array.from({ length: photoCount }, (_, index) => `file:///${index}.heic`),
    compressPhoto: async (uri) => `${uri}.jpg`,
    createUploadPart: async (uri) => uri,
    ...overrides,
  };
}

/** Answers `POST /media` with the URLs of "upload-1", "upload-2" and so on. */
export function createUploadRoute() {
  let uploadCount = 0;
  return () => ({ url: buildPhotoUrl(`upload-${++uploadCount}`) });
}

export async function pickFromLibrary(buttonName = 'Add photos') {
  await pressButton(buttonName);
  await pressButton('Choose from library');
}
