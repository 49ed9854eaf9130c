import type { APIRequestContext } from '@playwright/test';

export type RequestOptions = NonNullable<
  Parameters<APIRequestContext['fetch']>[1]
>;

/** Returns the JSON body, or throws with the body if the status is not 2xx. */
export async function requestJson<Body>(
  request: APIRequestContext,
  path: string,
  options: RequestOptions = {},
): Promise<Body> {
  const response = await request.fetch(path, {
    ...options,
    failOnStatusCode: true,
  });
  return response.json();
}
