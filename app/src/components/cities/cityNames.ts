import { useCachedCities } from '../../api/cities';
import type { CityResponse } from '../../api/generated';
import { BUNDLED_CITIES } from '../../api/generatedCities';
import { useTranslation } from '../../i18n/useTranslation';

export function useCities(): CityResponse[] {
  return useCachedCities(undefined, {
    selectFromResult: ({ data }) => ({ cities: data?.items ?? BUNDLED_CITIES }),
  }).cities;
}

/** Returns a function that translates a stored city, which is the Ukrainian name or free text. */
export function useCityName() {
  const { language } = useTranslation();
  const cities = useCities();

  return function getCityName(city: string): string {
    if (language === 'uk') return city;
    return cities.find(({ ukName }) => ukName === city)?.enName ?? city;
  };
}

function normalizeSpelling(spelling: string): string {
  return spelling
    .toLowerCase()
    .replace(/^\s*(м\.|м |місто )/, '')
    .replace(/[\s'’ʼ-]/g, '');
}

function listSpellings({ ukName, enName, otherSpellings }: CityResponse): string[] {
  return [ukName, enName, ...otherSpellings].map(normalizeSpelling);
}

export function findCitiesByPrefix(cities: CityResponse[], text: string): CityResponse[] {
  const prefix = normalizeSpelling(text);
  return cities.filter((city) =>
    listSpellings(city).some((spelling) => spelling.startsWith(prefix)),
  );
}

export function isKnownCity(cities: CityResponse[], text: string): boolean {
  return cities.some((city) => listSpellings(city).includes(normalizeSpelling(text)));
}
