export function createTarget(response = new Response('{}', { status: 201 })) {
  const fetch = jest.fn(async (_request: Request) => response);
  return { apiUrl: 'https://api.dosekin.test/', maintainerToken: 'secret', fetch };
}
