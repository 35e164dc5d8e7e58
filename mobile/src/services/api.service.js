import { create as createAxios } from 'axios';
import {
  classesSchema,
  menuSchema,
  planSchema,
  schoolSchema,
  sessionSchema,
  userSchema,
  weekParitySchema,
} from './api-schemas';

/** @typedef {import('./api-types').components['schemas']} Schemas */

const REQUEST_TIMEOUT_MS = 15_000;

/** A 401 without the API's error body comes from a proxy or captive portal, not from the server. */
export function isUnauthorizedError(error) {
  return error.response?.status === 401 && typeof error.response.data?.code === 'string';
}

/**
 * Creates the client of one session, or of no session when `token` is absent. A late 401 thus
 * cannot end a later session.
 * @param {{ serverUrl: string, token?: string, signal?: AbortSignal, onUnauthorized?: () => void }} options
 */
export function createApi({ serverUrl, token, signal, onUnauthorized }) {
  const client = createAxios({ baseURL: `${serverUrl}/api`, timeout: REQUEST_TIMEOUT_MS, signal });
  client.interceptors.request.use((config) => {
    if (token) config.headers.Authorization = `Bearer ${token}`;
    return config;
  });
  client.interceptors.response.use(undefined, (error) => {
    if (isUnauthorizedError(error)) onUnauthorized?.();
    throw error;
  });

  async function parseResponse(schema, request) {
    return schema.parse((await request).data);
  }

  return {
    /** @type {(credentials: Schemas['Credentials']) => Promise<Schemas['Session']>} */
    signIn: (credentials) => parseResponse(sessionSchema, client.post('/auth/login', credentials)),

    signOut: () => client.post('/auth/logout'),

    /** @type {() => Promise<Schemas['User']>} */
    getUser: () => parseResponse(userSchema, client.get('/me')),

    /** @type {(changes: Schemas['UserUpdate']) => Promise<Schemas['User']>} */
    updateUser: (changes) => parseResponse(userSchema, client.put('/me', changes)),

    /** @type {() => Promise<Schemas['SchoolClass'][]>} */
    getClasses: () => parseResponse(classesSchema, client.get('/classes')),

    /** @type {() => Promise<Schemas['WeekParity']>} */
    getWeekParity: () => parseResponse(weekParitySchema, client.get('/config/parity')),

    /** @type {() => Promise<Schemas['School']>} */
    getSchool: () => parseResponse(schoolSchema, client.get('/config/school')),

    /** @type {() => Promise<Schemas['MenuDay'][]>} */
    getMenu: () => parseResponse(menuSchema, client.get('/menu')),

    /**
     * Revalidates `cachedPlan` by its ETag.
     * @returns {Promise<Schemas['Plan'] & { etag: string | null, importedAt: string | null }>}
     */
    async getPlan(since, cachedPlan) {
      const { status, headers, data } = await client.get('/substitutions', {
        params: { since },
        headers: { 'If-None-Match': cachedPlan?.etag },
        validateStatus: (code) => code === 200 || (code === 304 && Boolean(cachedPlan)),
      });
      const importedAt = headers['plan-imported-at'] ?? null;
      if (status === 304) return { ...cachedPlan, importedAt };
      return planSchema.parse({ ...data, etag: headers.etag ?? null, importedAt });
    },
  };
}
