import { generatedApi } from './generated';

export const { useListCitiesQuery } = generatedApi;

/** Reads the cached city table without requesting it. */
export const useCachedCities = generatedApi.endpoints.listCities.useQueryState;
