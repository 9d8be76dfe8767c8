/** Name of the asset that holds the worker page's HTML. */
export const WORKER_PAGE_ASSET = 'media_worker_page';

/** The page's base URL. WebCodecs requires a secure origin; nothing is requested from it. */
export const WORKER_PAGE_URL = 'https://localhost/';
