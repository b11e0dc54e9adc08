import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import secureJson from 'secure-json-parse';
import type { z } from 'zod';
import { RequestError } from '../errors';

export const MAX_BODY_BYTES = 2_000_000;

const enforceBodyLimit = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError(context) {
    // The rest of the body is unread, so the connection cannot carry another request.
    context.header('Connection', 'close');
    throw new RequestError('body_too_large');
  },
});

/** A body without a declared length is read here. If the client aborts it, that is not a 5xx. */
export const limitBodySize: MiddlewareHandler = (context, next) =>
  enforceBodyLimit(context, next).catch((error: unknown) => {
    // Hono passes errors of later handlers to `onError`, so `next` does not reject.
    throw error instanceof RequestError ? error : new RequestError('invalid_json');
  });

/** Rejects malformed JSON, and JSON with a `__proto__` key at any depth. */
export async function readJsonBody(context: Context): Promise<unknown> {
  try {
    return secureJson.parse(await context.req.text());
  } catch {
    throw new RequestError('invalid_json');
  }
}

export function validateBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) throw new RequestError('invalid_body');
  return result.data;
}
