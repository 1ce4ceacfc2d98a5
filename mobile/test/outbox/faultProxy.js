import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const MAX_CHUNKS_BETWEEN_CUTS = 60;

/**
 * Starts a TCP proxy on loopback. After a random number of chunks it forwards a random part of the next
 * one and closes every connection, so a cut can lose a request, an acknowledgement or half of either.
 *
 * @param {{targetPort: number, seed: string}} options
 */
export async function startFaultProxy({ targetPort, seed }) {
  const sockets = new Set();
  let drawCount = 0;
  let remainingChunkCount = MAX_CHUNKS_BETWEEN_CUTS;

  function drawInteger(max) {
    drawCount += 1;
    return createHash('sha256').update(`${seed}:${drawCount}`).digest().readUInt32BE() % (max + 1);
  }

  function cutConnections() {
    sockets.forEach((socket) => socket.destroy());
  }

  function forwardChunks(source, destination) {
    sockets.add(source);
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
    source.on('data', (chunk) => {
      if (remainingChunkCount > 0) {
        remainingChunkCount -= 1;
        destination.write(chunk);
        return;
      }
      remainingChunkCount = drawInteger(MAX_CHUNKS_BETWEEN_CUTS);
      destination.write(chunk.subarray(0, drawInteger(chunk.length)));
      cutConnections();
    });
  }

  const proxy = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ host: '127.0.0.1', port: targetPort, noDelay: true });
    forwardChunks(client, upstream);
    forwardChunks(upstream, client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    stopProxy() {
      proxy.close();
      cutConnections();
    },
  };
}
