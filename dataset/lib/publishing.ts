export interface PublishTarget {
  apiUrl: string;
  maintainerToken: string;
  fetch(request: Request): Promise<Response>;
}

interface Upload {
  method: 'POST' | 'PUT';
  path: string;
  /** The body's own type sets the Content-Type header. */
  body: FormData | Blob;
}

/** Sends `upload` with the maintainer token. Rejects unless the server accepts it. */
export async function sendUpload(upload: Upload, target: PublishTarget): Promise<void> {
  const { method, path, body } = upload;
  const url = target.apiUrl.replace(/\/$/, '') + path;
  const headers = { Authorization: `Bearer ${target.maintainerToken}` };
  const response = await target.fetch(new Request(url, { method, headers, body })).catch(() => {
    throw new Error(`Cannot reach ${url}`);
  });
  if (!response.ok) {
    throw new Error(`${method} ${url} answered ${response.status}: ${await response.text()}`);
  }
}

/** Runs `publish` against the command line's API address, and prints its result or its error. */
export async function runPublishCommand(
  scriptName: string,
  publish: (target: PublishTarget) => Promise<string>,
): Promise<void> {
  const apiUrl = process.argv[2];
  const maintainerToken = process.env.MAINTAINER_TOKEN;
  try {
    if (!apiUrl || !maintainerToken) {
      throw new Error(`Usage: MAINTAINER_TOKEN=<token> npm run ${scriptName} -- <api_url>`);
    }
    console.log(await publish({ apiUrl, maintainerToken, fetch }));
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
}
