import type {PhotoUploader} from '../types';

/** Uses XMLHttpRequest because Expo's `fetch` rejects a form part that refers to a file by `uri`. */
export const photoUploader: PhotoUploader = {
  uploadFile: ({url, headers, clientId, fileUri, timeoutMs, signal}) =>
    new Promise((resolve, reject) => {
      const rejectWithReason = (reason: string) =>
        reject(new Error(`POST ${url} ended with ${reason}`));
      if (signal?.aborted) {
        rejectWithReason('an abort signal');
        return;
      }

      const form = new FormData();
      form.append('clientId', clientId);
      form.append('file', {
        uri: fileUri,
        name: `${clientId}.jpg`,
        type: 'image/jpeg',
      });

      const request = new XMLHttpRequest();
      const abortRequest = () => request.abort();

      request.onload = () => resolve(request.status);
      request.onerror = () => rejectWithReason('a network error');
      request.ontimeout = () => rejectWithReason(`a ${timeoutMs} ms timeout`);
      request.onabort = () => rejectWithReason('an abort signal');
      request.onloadend = () =>
        signal?.removeEventListener('abort', abortRequest);
      signal?.addEventListener('abort', abortRequest);

      request.open('POST', url);
      request.timeout = timeoutMs;
      for (const [name, value] of Object.entries(headers)) {
        request.setRequestHeader(name, value);
      }
      request.send(form);
    }),
};
