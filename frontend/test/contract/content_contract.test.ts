import { callApi } from './contract_client';

describe('published content', () => {
  it('answers 204 when no dataset is newer', async () => {
    expect((await callApi('GET /rules?since=9999.1.1.1')).status).toBe(204);
  });

  it('lists the Voices without a token', async () => {
    expect(await callApi('GET /voices')).toEqual({ status: 200, body: expect.any(Array) });
  });
});
