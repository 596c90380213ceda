import type { components, paths } from './api.gen';

export type ApiSchemas = components['schemas'];
export type ApiMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that have an operation for `Method`. */
export type ApiPath<Method extends ApiMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

export type ApiOperation<Method extends ApiMethod, Path extends keyof paths> = paths[Path][Method];

type BodyOption<Operation> = Operation extends { requestBody: { content: infer Content } }
  ? Content extends { 'application/json': infer Body }
    ? { readonly body: Body }
    : { readonly body: ArrayBuffer; readonly contentType: string }
  : unknown;

export interface TransferOptions {
  readonly timeoutMs?: number;
  readonly signal?: AbortSignal;
}

/** The operation's `path` and `query` parameters and its `body`. */
export type ApiRequest<Operation> = TransferOptions &
  BodyOption<Operation> &
  (Operation extends { parameters: infer Parameters }
    ? Omit<Parameters, 'header' | 'cookie'>
    : never);

export type ApiResponse<Operation> = Operation extends {
  responses: { 200: { content: { 'application/json': infer Body } } };
}
  ? Body
  : Operation extends { responses: { 201: { content: { 'application/json': infer Body } } } }
    ? Body
    : void;
