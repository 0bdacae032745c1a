import type { Socket } from 'node:net';

/** Forwards bytes in both directions. When either socket closes, the other is destroyed. */
export function pipeSockets(first: Socket, second: Socket): void {
  for (const [source, target] of [
    [first, second],
    [second, first],
  ] as const) {
    // `close` follows every error.
    source.on('error', () => {}).on('close', () => target.destroy());
    source.pipe(target);
  }
}
