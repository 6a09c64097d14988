export const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 8190);
export const API_PORT = Number(process.env.E2E_API_PORT ?? 8191);
export const MAILBOX_PORT = API_PORT + 1;

export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const MAILBOX_URL = `http://127.0.0.1:${MAILBOX_PORT}`;
