/** The browser preview calls the backend from another origin. A phone needs no such headers. */
export const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-headers': '*',
};
