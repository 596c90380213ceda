export interface MultipartFile {
  readonly fieldName: string;
  readonly bytes: Uint8Array;
}

export interface MultipartBody {
  /** The value of the request's `Content-Type` header. */
  readonly contentType: string;
  readonly body: ArrayBuffer;
}

/**
 * Encodes text fields, followed by one file, as `multipart/form-data`. React Native's `FormData`
 * and `Blob` cannot hold bytes from memory, but its `XMLHttpRequest` sends an `ArrayBuffer`.
 *
 * `boundary` must not occur in the content, so pass a random UUID. Field names are not escaped.
 */
export function encodeMultipartBody(
  fields: Readonly<Record<string, string>>,
  file: MultipartFile,
  boundary: string
): MultipartBody {
  const partStart = `--${boundary}\r\nContent-Disposition: form-data`;
  const fieldParts = Object.entries(fields).map(
    ([name, value]) => `${partStart}; name="${name}"\r\n\r\n${value}\r\n`
  );
  const fileHeaders =
    `${partStart}; name="${file.fieldName}"; filename="${file.fieldName}"\r\n` +
    'Content-Type: application/octet-stream\r\n\r\n';

  const encoder = new TextEncoder();
  const prefix = encoder.encode(fieldParts.join('') + fileHeaders);
  const suffix = encoder.encode(`\r\n--${boundary}--\r\n`);
  const body = new Uint8Array(prefix.length + file.bytes.length + suffix.length);
  body.set(prefix);
  body.set(file.bytes, prefix.length);
  body.set(suffix, prefix.length + file.bytes.length);

  return { contentType: `multipart/form-data; boundary=${boundary}`, body: body.buffer };
}
