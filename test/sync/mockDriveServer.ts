import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { DriveDirectory } from '../../modules/personal-cloud/src/driveDirectory';
import { createFileSyncStore } from '../../src/services/sync/files/fileSyncStore';
import { GoogleAccount } from '../../modules/personal-cloud/src/googleAccount';
import { createStorageAdapters } from '../support/memoryStorage';

// Drive may return fewer files than pageSize, so every test exercises paging.
const FILES_PER_PAGE = 3;

export function buildDriveError(status, reason, headers = {}) {
  return {
    status,
    headers,
    body: JSON.stringify({ error: { code: status, errors: [{ reason }] } }),
  };
}

function parseMultipartBody(contentType, body) {
  const [, boundary] = /^multipart\/related; boundary=(.+)$/.exec(contentType) ?? [];
  const sections = `\r\n${body}`.split(`\r\n--${boundary}`);
  if (sections.at(-1) !== '--') return [];
  return sections.slice(1, -1).map((part) => part.slice(part.indexOf('\r\n\r\n') + 4));
}

/** The part of Drive REST API v3 that the app uses, on loopback, with a fake AccountManager. */
export class MockDriveServer {
  files = new Map();
  isFull = false;
  validToken = 'token-1';
  cachedToken = null;
  /** Responses that replace the next ones, in order. */
  queuedResponses = [];
  requestCount = 0;

  accountManager = {
    chooseAccount: async () => 'pat@example.com',
    getToken: async () => (this.cachedToken ??= this.validToken),
    invalidateToken: async (token) => {
      if (token === this.cachedToken) this.cachedToken = null;
    },
  };

  server = createServer(async (request, response) => {
    this.requestCount += 1;
    const requestBody = await text(request);
    const result = this.queuedResponses.shift() ?? this.handleRequest(request, requestBody);
    response.writeHead(result.status ?? 200, result.headers).end(result.body);
  });

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const account = new GoogleAccount(this.accountManager, createStorageAdapters());
    await account.chooseAccount();
    const origin = `http://127.0.0.1:${this.server.address().port}`;
    this.directory = new DriveDirectory(origin, account, randomUUID);
    this.syncStore = createFileSyncStore(this.directory);
    return this;
  }

  stop() {
    this.server.close();
    this.server.closeAllConnections();
  }

  signOut() {
    this.accountManager.getToken = async () => null;
  }

  handleRequest({ method, url, headers }, body) {
    if (headers.authorization !== `Bearer ${this.validToken}`) {
      return buildDriveError(401, 'authError');
    }
    const { pathname, searchParams } = new URL(url, 'http://127.0.0.1');
    const route = `${method} ${pathname}`;
    if (route === 'GET /drive/v3/files') return this.listFiles(searchParams);
    if (route === 'POST /upload/drive/v3/files' && searchParams.get('uploadType') === 'multipart') {
      return this.createFile(parseMultipartBody(headers['content-type'], body));
    }
    const fileId = pathname.replace('/drive/v3/files/', '');
    if (!this.files.has(fileId)) return buildDriveError(404, 'notFound');
    if (method === 'DELETE') {
      this.files.delete(fileId);
      return { status: 204 };
    }
    const isDownload = searchParams.get('alt') === 'media';
    return { body: isDownload ? this.files.get(fileId) : JSON.stringify({ id: fileId }) };
  }

  listFiles(query) {
    if (query.get('spaces') !== 'appDataFolder') return buildDriveError(403, 'insufficientScopes');
    const startIndex = Number(query.get('pageToken'));
    const endIndex = startIndex + FILES_PER_PAGE;
    const hasSize = query.get('fields').includes('size');
    const files = [...this.files].slice(startIndex, endIndex).map(([id, content]) => ({
      id,
      size: hasSize ? `${Buffer.byteLength(content)}` : undefined,
    }));
    const hasToken = endIndex < this.files.size && query.get('fields').includes('nextPageToken');
    return { body: JSON.stringify({ files, nextPageToken: hasToken ? `${endIndex}` : undefined }) };
  }

  createFile(parts) {
    if (parts.length !== 2) return buildDriveError(400, 'badRequest');
    const [metadata, content] = parts;
    if (JSON.parse(metadata).parents?.[0] !== 'appDataFolder') {
      return buildDriveError(403, 'insufficientScopes');
    }
    if (this.isFull) return buildDriveError(403, 'storageQuotaExceeded');
    const id = randomUUID();
    this.files.set(id, content);
    return { body: JSON.stringify({ id }) };
  }
}
