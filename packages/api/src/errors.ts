/** Codes are part of the API: add to them, and never rename one. */
export const STATUS_BY_ERROR_CODE = {
  invalid_json: 400,
  invalid_body: 400,
  unsupported_format_version: 400,
  invalid_notification: 400,
  missing_token: 401,
  invalid_session: 401,
  invalid_identity: 401,
  nonce_already_used: 401,
  not_found: 404,
  receipt_owned_by_another_account: 409,
  body_too_large: 413,
  account_too_large: 413,
  invalid_receipt: 422,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  provider_not_configured: 503,
  provider_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** The client receives only `code`. `detail` is logged, so it must hold no token or receipt. */
export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode,
    detail: string = code,
  ) {
    super(detail);
  }
}

/** A refused connection to a name with several addresses is an AggregateError without a message. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(getErrorMessage).join(', ');
  return error instanceof Error ? error.message : String(error);
}

export function requireProvider<Provider>(provider: Provider | undefined, name: string): Provider {
  if (!provider) throw new RequestError('provider_not_configured', `No credentials for ${name}.`);
  return provider;
}
