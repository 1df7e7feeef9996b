export const photos = {
  label: 'Photos',
  addOne: 'Add a photo',
  addSeveral: 'Add photos',
  library: 'Choose from library',
  camera: 'Take a photo',
  pickFailed: 'Could not get the photo. Try again.',
  cover: 'Cover',
  makeCover: 'Make it the cover',
  view: 'View',
  remove: 'Remove photo',
  removeAt: 'Remove photo %{position}',
  uploading: 'Uploading the photo',
  retry: 'Retry',
  retryUpload: 'Retry the upload',
  unavailable: 'Unavailable',
  loadFailed: 'Could not load this photo.',
  errors: {
    uploading: 'Wait until the photos have uploaded.',
    failed: 'A photo did not upload. Retry or remove it.',
    unavailable: 'The marked photo is no longer available. Remove it and add it again.',
  },
  permission: {
    title: 'Allow the camera',
    message:
      'Sprava has no access to the camera. Allow it in your phone’s settings, or choose a photo from the library.',
    openSettings: 'Open settings',
  },
};
