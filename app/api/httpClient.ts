import axios, { type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    // Expo replaces fetch with an implementation that rejects file parts.
    adapter: 'xhr',
    timeout: REQUEST_TIMEOUT_MS,
    // Repeats an array parameter as `status=a&status=b`.
    paramsSerializer: { indexes: null },
    validateStatus: null,
  });
}
