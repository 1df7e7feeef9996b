import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { addDays, getKyivDate } from '../../app/src/i18n/calendarDates';
import { API_URL } from './environment';

/** Calls the API as `user`, for the setup that is not a test's subject. `route` is "METHOD /path". */
export async function callApi(user, route, body?) {
  const [method, path] = route.split(' ');
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(user && { Authorization: `Bearer ${user.token}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`${route} answered ${response.status}: ${await response.text()}`);
  return response.status === 204 ? undefined : response.json();
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns a city in which only the calling test has listings. */
export function generateCity() {
  return `Town ${randomUUID().slice(0, 6)}`;
}

export function getFutureDate(dayCount) {
  return addDays(getKyivDate(), dayCount);
}

/** Returns the account of `email`, such as a seeded test login, with a new `token`. */
export async function signInByApi(email, profile = {}) {
  const { token } = await callApi(null, `POST /dev/tokens/${email}`);
  return { ...(await callApi({ token }, 'PATCH /me', profile)), token };
}

export function createUser(profile = {}) {
  return signInByApi(generateEmail(), {
    displayName: 'Test User',
    city: 'Kyiv',
    roles: ['client', 'performer', 'organizer', 'rental'],
    ...profile,
  });
}

export async function waitForEmailedCode(email) {
  let subject;
  await expect(async () => {
    ({ subject } = await callApi(null, `GET /dev/mail/${email}`));
    expect(subject).toMatch(/\d{6}/);
  }).toPass({ timeout: 30_000 });
  return subject.match(/\d{6}/)[0];
}
