import { appOn, newMemoryStore } from './apps';
import { newBlob, newFileId } from './samples';

const origin = 'https://client.example';

it.each([
  ['a blob', `/blobs/${newBlob().id}`],
  ['a part', `/files/${newFileId()}/0`],
])('lets a page on another origin PUT %s, with its headers', async (_, url) => {
  const response = await appOn(newMemoryStore()).inject({
    method: 'OPTIONS',
    url,
    headers: {
      origin,
      'access-control-request-method': 'PUT',
      'access-control-request-headers': 'authorization,content-type,if-match',
    },
  });

  expect(response.headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-methods': expect.stringContaining('PUT'),
    'access-control-allow-headers': 'authorization,content-type,if-match',
  });
});

it("lets that page read the API's headers, even on a 429", async () => {
  const app = appOn(newMemoryStore(), { rateLimitPerMinute: 1 });
  await app.inject('/blobs');

  expect(await app.inject({ url: '/blobs', headers: { origin } })).toMatchObject({
    statusCode: 429,
    headers: {
      'access-control-allow-origin': '*',
      'access-control-expose-headers': 'x-cursor, x-more, x-checksum, retry-after',
    },
  });
});
