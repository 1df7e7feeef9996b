import { randomUUID } from 'expo-crypto';

import type { AppServices } from '../services/AppServices';
import { type RequestContext, sendRequest } from './client';
import type { MediaResponse } from './generated';

const UPLOAD_TIMEOUT_MILLISECONDS = 120_000;

/** Uploads the JPEG file at `uri`. It is a thunk because a mutation cannot report progress. */
export function uploadPhoto(uri: string, onProgress: (fraction: number) => void) {
  return async (
    dispatch: RequestContext['dispatch'],
    getState: RequestContext['getState'],
    services: AppServices,
  ) => {
    const formData = new FormData();
    formData.append('file', await services.photoService.createUploadPart(uri));
    return sendRequest<MediaResponse>(
      {
        url: '/media',
        method: 'POST',
        data: formData,
        headers: { 'Idempotency-Key': randomUUID() },
        timeout: UPLOAD_TIMEOUT_MILLISECONDS,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      },
      { services, getState, dispatch },
    );
  };
}
