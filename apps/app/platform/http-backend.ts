import { accountSessionSchema, entitlementsReplySchema, syncReplySchema } from '@tidelock/shared';
import axios, { isAxiosError, type Method } from 'axios';
import { z } from 'zod';
import { BACKEND_TIMEOUT_MS, BackendError, type Backend, type BackendErrorKind } from '../services';

function classifyError(error: unknown): BackendErrorKind {
  const status = isAxiosError(error) ? (error.response?.status ?? 0) : 0;
  if (status === 401) return 'unauthorized';
  return status >= 400 && status < 500 && status !== 429 ? 'rejected' : 'unavailable';
}

export function createHttpBackend(baseURL: string, timeoutMs = BACKEND_TIMEOUT_MS): Backend {
  async function sendRequest<Reply>(
    method: Method,
    url: string,
    replySchema: z.ZodType<Reply>,
    token: string | null,
    data?: object,
  ) {
    // On iOS, axios's own timeout only limits idle time.
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const headers = token ? { Authorization: `Bearer ${token}` } : {};
      const response = await axios.request({
        baseURL,
        method,
        url,
        data,
        headers,
        signal: controller.signal,
      });
      return replySchema.parse(response.data);
    } catch (error) {
      throw new BackendError(classifyError(error));
    } finally {
      clearTimeout(timeout);
    }
  }

  return {
    createSession: (proof) => sendRequest('POST', '/session', accountSessionSchema, null, proof),
    getSync: (token) => sendRequest('GET', '/sync', syncReplySchema, token),
    putSync: (token, request) => sendRequest('PUT', '/sync', syncReplySchema, token, request),
    verifyReceipt: (token, receipt) =>
      sendRequest('POST', '/entitlements/verify', entitlementsReplySchema, token, receipt),
    async deleteAccount(token) {
      await sendRequest('DELETE', '/account', z.unknown(), token);
    },
  };
}
