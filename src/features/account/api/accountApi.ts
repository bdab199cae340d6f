import type { AxiosInstance } from 'axios';

/** Returns the JSON unparsed: it can be many megabytes, and is only written to a file. */
export async function fetchExportJson(httpClient: AxiosInstance): Promise<string> {
  const { data } = await httpClient.get<string>('/export', {
    responseType: 'text',
    // An error's body is still parsed, since its `code` selects the message and detects an expired session.
    transformResponse: (body: string, headers, status) =>
      status !== 200 && headers.has('content-type', 'application/json') ? JSON.parse(body) : body,
  });
  return data;
}

export async function requestAccountDeletion(httpClient: AxiosInstance): Promise<void> {
  await httpClient.delete('/account');
}
