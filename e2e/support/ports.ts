// These differ from the development ports, so that both stacks can run at once.
export const API_PORT = 8001;
export const PREVIEW_PORT = 5174;
export const SMTP_PORT = 1026;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
