import { generatedApi } from './generated';
import { invalidateTags, TAG_TYPES } from './tags';

const reportsApi = generatedApi.enhanceEndpoints({
  // A report hides its target from every list and detail.
  endpoints: { createReport: invalidateTags(...TAG_TYPES) },
});

export const { useCreateReportMutation } = reportsApi;
