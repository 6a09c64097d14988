import type { Http } from '@/adapters/http';

export type Interceptor = (sendRequest: () => Promise<Response>) => Promise<Response>;

/** Routes the device's next request to `path` through `intercept`. */
export function interceptNextRequest(
  { adapters }: { adapters: { http: Http } },
  path: string,
  intercept: Interceptor,
): void {
  const { http } = adapters;
  adapters.http = {
    ...http,
    fetch(request) {
      if (new URL(request.url).pathname !== path) {
        return http.fetch(request);
      }
      adapters.http = http;
      return intercept(() => http.fetch(request));
    },
  };
}

/** The server handles the request, but the device sees a network error. */
export const dropResponse: Interceptor = async (sendRequest) => {
  await sendRequest();
  throw new TypeError('Network request failed');
};
