import { once } from "node:events";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { PNG } from "pngjs";
import { zxyToTileId } from "pmtiles";

import type { Tile } from "../../server/tiles/grid";

/** Generated imagery is chequered in these two colours, so that a screenshot can be searched for them. */
export const IMAGERY_COLOURS = [
  [58, 92, 48],
  [128, 112, 72],
];

/** A PNG that differs from tile to tile: its first pixel holds the address. */
export function imageryTile({ z, x, y }: Tile): Buffer {
  const png = new PNG({ width: 256, height: 256 });
  for (let i = 0; i < 256 * 256; i++) png.data.set([...IMAGERY_COLOURS[((i >> 6) ^ (i >> 14)) & 1], 255], 4 * i);
  png.data.set([z, x % 256, y % 256]);
  return PNG.sync.write(png, { filterType: 2 });
}

/** An imagery provider on loopback. Give `template` to the server as SATELLITE_TILES. Set `fault` to misbehave. */
export async function startImageryProvider() {
  const server = createServer((request, response) => {
    provider.requests.push(request.url!);
    if (provider.fault) return provider.fault(response);
    const [z, x, y] = request.url!.match(/\d+/g)!.map(Number);
    response.writeHead(200, { "content-type": "image/png" }).end(imageryTile({ z, x, y }));
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  const provider = {
    template: `http://127.0.0.1:${(server.address() as AddressInfo).port}/{z}/{x}/{y}.png?key=secret`,
    requests: [] as string[],
    fault: null as ((response: ServerResponse) => void) | null,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
  return provider;
}

function varint(value: number): number[] {
  return value < 128 ? [value] : [(value % 128) + 128, ...varint(Math.floor(value / 128))];
}

/** A PMTiles file, version 3, of generated imagery. It has only a root directory, so keep under 1,000 tiles. */
export function imageryArchive(tiles: Tile[]): Buffer {
  const entries = tiles
    .map((tile) => ({ id: zxyToTileId(tile.z, tile.x, tile.y), bytes: imageryTile(tile) }))
    .sort((a, b) => a.id - b.id);
  const directory = [
    entries.length,
    ...entries.map(({ id }, i) => id - (entries[i - 1]?.id ?? 0)),
    ...entries.map(() => 1),
    ...entries.map(({ bytes }) => bytes.length),
    ...entries.map((_, i) => (i === 0 ? 1 : 0)),
  ].flatMap(varint);
  const pictures = Buffer.concat(entries.map(({ bytes }) => bytes));
  const sections = [Buffer.from(directory), Buffer.from("{}"), Buffer.alloc(0), pictures];

  const header = Buffer.alloc(127);
  header.write("PMTiles\x03");
  let offset = header.length;
  sections.forEach(({ length }, i) => {
    header.writeBigUInt64LE(BigInt(offset), 8 + 16 * i);
    header.writeBigUInt64LE(BigInt(length), 16 + 16 * i);
    offset += length;
  });
  const zooms = tiles.map(({ z }) => z);
  const [clustered, uncompressed, png] = [1, 1, 2];
  header.set([clustered, uncompressed, uncompressed, png, Math.min(...zooms), Math.max(...zooms)], 96);
  return Buffer.concat([header, ...sections]);
}
