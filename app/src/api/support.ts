import { generatedApi } from './generated';

export const { useGetSupportQuery } = generatedApi;
