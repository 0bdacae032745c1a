/** The part of Fastify's logger that code outside the HTTP layer uses. */
export type Logger = Record<'info' | 'warn' | 'error', (fields: object, message: string) => void>;
