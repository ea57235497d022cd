export const API_PORT = Number(process.env.PORT ?? 4000);
export const NEWS_PORT = API_PORT + 10;
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);
