import FlatQueue from "flatqueue";

import type { Tags } from "../region/osm-data";
import type { Land } from "./land";
import { type Sketch, smoothed } from "./sketch";

/** A slope at which a step costs twice its length. Roads wind to stay near it. */
const EASY_GRADE = 0.07;
const SHARED_TRACK_COST = 0.45;
const BESIDE_PAVEMENT_COST = 5;

/** Lays roads from cell to cell along the easiest ground. Where two meet, they form a junction. */
export class RoadNet {
  private readonly links = new Map<number, Map<number, Tags>>();
  private readonly stops = new Set<number>();
  private readonly besidePavement = new Set<number>();

  /** `costs` multiplies the price of entering each cell. */
  constructor(
    private readonly land: Land,
    private readonly heightsM: Float32Array,
    private readonly costs: Float32Array,
  ) {}

  private easiestWay(from: number, to: number, paved: boolean): number[] {
    const { land, heightsM } = this;
    const [toEastM, toNorthM] = land.spotOf(to);
    const best = new Map([[from, { cost: 0, previous: -1, done: false }]]);
    const queue = new FlatQueue<number>();
    for (let cell = from; cell !== to; cell = queue.pop()!) {
      const here = best.get(cell)!;
      if (here.done) continue;
      here.done = true;
      land.around(cell, 1, (other, distanceM) => {
        const grade = (heightsM[other] - heightsM[cell]) / distanceM / EASY_GRADE;
        const shunned = !paved && this.besidePavement.has(other);
        const habit = shunned ? BESIDE_PAVEMENT_COST : this.links.get(cell)?.has(other) ? SHARED_TRACK_COST : 1;
        const cost = here.cost + distanceM * (1 + grade * grade) * habit * this.costs[other];
        const known = best.get(other);
        if (known && (known.done || known.cost <= cost)) return;
        best.set(other, { cost, previous: cell, done: false });
        const [eastM, northM] = land.spotOf(other);
        queue.push(other, cost + 1.5 * Math.hypot(toEastM - eastM, toNorthM - northM));
      });
    }
    const way: number[] = [];
    for (let cell = to; cell >= 0; cell = best.get(cell)!.previous) way.push(cell);
    return way;
  }

  private link(from: number, to: number, tags: Tags): void {
    const links = this.links.get(from) ?? new Map<number, Tags>();
    if (!links.has(to)) this.links.set(from, links.set(to, tags));
  }

  /** A stretch that is already laid keeps its tags, so lay the better roads first. */
  lay(from: number, to: number, tags: Tags): void {
    const paved = tags.surface === "asphalt";
    const way = this.easiestWay(from, to, paved);
    this.stops.add(from).add(to);
    way.slice(1).forEach((cell, i) => {
      this.link(way[i], cell, tags);
      this.link(cell, way[i], tags);
      if (paved) this.land.around(cell, 2, (other) => this.besidePavement.add(other));
    });
  }

  /** Draws one way for each stretch between junctions. */
  draw(sketch: Sketch): void {
    const ends = new Set([...this.links].flatMap(([cell, to]) => (to.size !== 2 || this.stops.has(cell) ? cell : [])));
    for (const end of ends) {
      for (const [first, tags] of this.links.get(end)!) {
        const stretch = [end];
        for (let cell = first; ;) {
          const onward = this.links.get(cell)!;
          onward.delete(stretch[stretch.length - 1]);
          stretch.push(cell);
          if (ends.has(cell)) break;
          [cell] = onward.keys();
        }
        sketch.line(smoothed(stretch.map((cell) => this.land.spotOf(cell))), tags);
      }
    }
  }
}
