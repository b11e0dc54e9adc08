import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

export const WEB_BUILD_DIRECTORY = process.env.WEB_BUILD_DIRECTORY ?? 'dev/dist';

/**
 * Serves `directory` on a free loopback port. File names carry hashes, so assets may be cached.
 * A path that contains a key of `replacements` is answered with that key's value.
 */
export function startWebServer(
  directory: string,
  replacements: Record<string, string> = {},
): Promise<{ url: string; stop(): void }> {
  const app = new Hono()
    .use(async (context, next) => {
      if (context.req.path !== '/') context.header('Cache-Control', 'max-age=3600');
      const replacedPart = Object.keys(replacements).find((part) =>
        context.req.path.includes(part),
      );
      return replacedPart ? context.text(replacements[replacedPart]) : next();
    })
    .use(serveStatic({ root: directory }));
  return new Promise((resolve) => {
    const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 }, ({ port }) =>
      resolve({ url: `http://127.0.0.1:${port}`, stop: () => void server.close() }),
    );
  });
}
