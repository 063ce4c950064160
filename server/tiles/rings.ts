/** Joins a multipolygon's ways end to end. What does not close, as at the edge of an extract, is left out. */
export function joinRings(ways: number[][]): number[][] {
  const waysByEnd = new Map<number, number[][]>();
  for (const way of ways) {
    for (const end of [way[0], way[way.length - 1]]) waysByEnd.set(end, [...(waysByEnd.get(end) ?? []), way]);
  }
  const unused = new Set(ways);
  const rings: number[][] = [];
  for (const first of unused) {
    unused.delete(first);
    const ring = [...first];
    for (let end = ring[ring.length - 1]; end !== ring[0]; end = ring[ring.length - 1]) {
      const next = waysByEnd.get(end)?.find((way) => unused.has(way));
      if (!next) break;
      unused.delete(next);
      for (const nodeId of (next[0] === end ? next : [...next].reverse()).slice(1)) ring.push(nodeId);
    }
    if (ring.length > 3 && ring[0] === ring[ring.length - 1]) rings.push(ring);
  }
  return rings;
}
