import { useEffect, useRef, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { uploadPhoto } from '../../api/media';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/AppServices';
import { useAppDispatch } from '../../store/hooks';
import { useErrorToast } from '../feedback/useErrorToast';
import type { FieldProps } from '../forms/FieldFrame';
import { isRemoteUrl } from './Photo';

export interface FieldPhoto {
  uri: string;
  /** `unavailable` means that the file is unreadable or gone, so a retry cannot help. */
  status: 'uploading' | 'uploaded' | 'failed' | 'unavailable';
  /** The uploaded fraction, from 0 to 1. */
  progress?: number;
}

const ERROR_KEYS = {
  unavailable: 'photos.errors.unavailable',
  failed: 'photos.errors.failed',
  uploading: 'photos.errors.uploading',
} as const;

/**
 * Controls a form field whose value is a list of photo URIs. A picked photo enters it as a local
 * URI, which its URL replaces after the upload. The field is valid once it holds only URLs.
 */
export function usePhotoField<Values extends FieldValues>({
  control,
  name,
}: Omit<FieldProps<Values>, 'label'>) {
  const { t } = useTranslation();
  const { photoService } = useServices();
  const dispatch = useAppDispatch();
  const showErrorToast = useErrorToast();
  const [uploadsByUri, setUploadsByUri] = useState<Record<string, FieldPhoto>>({});
  const {
    field,
    fieldState: { error },
  } = useController({
    control,
    name,
    rules: { validate: (value: string[]) => value.every(isRemoteUrl) },
  });
  const uris: string[] = field.value;

  // An upload outlives the render that started it, so it reads the current value from this ref.
  const urisRef = useRef(uris);
  useEffect(() => {
    urisRef.current = uris;
    return () => {
      urisRef.current = [];
    };
  }, [uris]);

  function setUris(nextUris: string[]) {
    urisRef.current = nextUris;
    field.onChange(nextUris);
  }

  function listOtherUris(uri: string): string[] {
    return urisRef.current.filter((otherUri) => otherUri !== uri);
  }

  function setUpload(upload: FieldPhoto) {
    setUploadsByUri((uploads) => ({ ...uploads, [upload.uri]: upload }));
  }

  function setProgress(uri: string, progress: number) {
    // axios throttles progress events, so one can arrive after the failure and must keep its status.
    setUploadsByUri((uploads) => ({
      ...uploads,
      [uri]: { uri, status: 'uploading', ...uploads[uri], progress },
    }));
  }

  async function compressAndUpload(uri: string) {
    const jpegUri = await photoService.compressPhoto(uri).catch(() => null);
    if (jpegUri === null) return setUpload({ uri, status: 'unavailable' });

    const result = await dispatch(uploadPhoto(jpegUri, (progress) => setProgress(uri, progress)));
    if (!urisRef.current.includes(uri)) return;
    if (result.error) {
      setUpload({ uri, status: 'failed' });
      showErrorToast(result.error);
    } else {
      setUris(urisRef.current.map((otherUri) => (otherUri === uri ? result.data.url : otherUri)));
    }
  }

  async function uploadPhotos(localUris: string[]) {
    localUris.forEach((uri) => setUpload({ uri, status: 'uploading' }));
    // One at a time: a decoded camera photo takes about 50 MB of memory.
    for (const uri of localUris) {
      if (urisRef.current.includes(uri)) await compressAndUpload(uri);
    }
  }

  function addPhotos(localUris: string[]) {
    const newUris = localUris.filter((uri) => !urisRef.current.includes(uri));
    setUris([...urisRef.current, ...newUris]);
    return uploadPhotos(newUris);
  }

  const rejectedIndex = getRejectedIndex(error?.type);
  const photos = uris.map((uri, index): FieldPhoto => {
    if (index === rejectedIndex) return { uri, status: 'unavailable' };
    if (isRemoteUrl(uri)) return { uri, status: 'uploaded' };
    // A local URI without an upload comes from a draft that was closed during the upload.
    return uploadsByUri[uri] ?? { uri, status: 'failed' };
  });
  const blockingStatus = (['unavailable', 'failed', 'uploading'] as const).find((status) =>
    photos.some((photo) => photo.status === status),
  );

  return {
    photos,
    errorMessage: error && blockingStatus && t(ERROR_KEYS[blockingStatus]),
    focusRef: field.ref,
    addPhotos,
    retryUpload: (uri: string) => uploadPhotos([uri]),
    removePhoto: (uri: string) => setUris(listOtherUris(uri)),
    movePhotoToStart: (uri: string) => setUris([uri, ...listOtherUris(uri)]),
  };
}

/** The type of a server error is its path: `photos.2`, or `coverUrl` for a single photo. */
function getRejectedIndex(errorType: string | undefined): number | undefined {
  if (errorType === undefined || errorType === 'validate') return undefined;
  return Number(errorType.split('.')[1] ?? 0);
}
