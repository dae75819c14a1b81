import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { extname, join } from 'node:path';

const HOST = '127.0.0.1';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
};

export interface StaticServer {
  /** The origin, such as `http://127.0.0.1:40123`. */
  url: string;
  close: () => Promise<void>;
}

/** Serves the files of `directory` on a free loopback port. */
export async function startStaticServer(directory: string): Promise<StaticServer> {
  if (!existsSync(join(directory, 'index.html')))
    throw new Error(`directory "${directory}" has no index.html. Run \`npm run build:preview\` first.`);

  const server = createServer((request, response) => {
    // The URL parser resolves dot segments, so `pathname` cannot leave `directory`.
    const { pathname } = new URL(`http://${HOST}${request.url}`);
    const filePath = join(directory, pathname === '/' ? 'index.html' : pathname);
    const contentType = CONTENT_TYPES[extname(filePath)] ?? 'application/octet-stream';
    readFile(filePath).then(
      (body) => response.writeHead(200, { 'Content-Type': contentType }).end(body),
      () => response.writeHead(404).end(),
    );
  });
  await once(server.listen(0, HOST), 'listening');

  const address = server.address();
  if (address === null || typeof address === 'string')
    throw new Error(`Expected a TCP address, received ${address}`);
  return {
    url: `http://${HOST}:${address.port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
