import type { Polyline } from "@/types/geo";

const FIRST_CAPACITY = 64;

function resized<Column extends Float64Array | Float32Array>(column: Column, into: Column): Column {
  into.set(column);
  return into;
}

/** Collects points into columns without making an object for each. */
export class PolylineBuilder {
  count = 0;
  private lat = new Float64Array(FIRST_CAPACITY);
  private lon = new Float64Array(FIRST_CAPACITY);
  private altM = new Float64Array(FIRST_CAPACITY);
  private timeMs = new Float64Array(FIRST_CAPACITY);
  private speedMps = new Float32Array(FIRST_CAPACITY);
  private accuracyM = new Float32Array(FIRST_CAPACITY);
  private readonly segmentStarts: number[] = [];
  private segmentOpen = false;

  add(lat: number, lon: number, altM = NaN, timeMs = NaN, speedMps = NaN, accuracyM = NaN): void {
    if (this.count === this.lat.length) this.grow();
    const i = this.count++;
    if (!this.segmentOpen) this.segmentStarts.push(i);
    this.segmentOpen = true;
    this.lat[i] = lat;
    this.lon[i] = lon;
    this.altM[i] = altM;
    this.timeMs[i] = timeMs;
    this.speedMps[i] = speedMps;
    this.accuracyM[i] = accuracyM;
  }

  /** The next point starts a new segment. */
  endSegment(): void {
    this.segmentOpen = false;
  }

  build(): Polyline {
    return {
      lat: this.lat.slice(0, this.count),
      lon: this.lon.slice(0, this.count),
      altM: this.altM.slice(0, this.count),
      timeMs: this.timeMs.slice(0, this.count),
      speedMps: this.speedMps.slice(0, this.count),
      accuracyM: this.accuracyM.slice(0, this.count),
      segmentStarts: Uint32Array.from(this.segmentStarts),
    };
  }

  private grow(): void {
    const capacity = 2 * this.count;
    this.lat = resized(this.lat, new Float64Array(capacity));
    this.lon = resized(this.lon, new Float64Array(capacity));
    this.altM = resized(this.altM, new Float64Array(capacity));
    this.timeMs = resized(this.timeMs, new Float64Array(capacity));
    this.speedMps = resized(this.speedMps, new Float32Array(capacity));
    this.accuracyM = resized(this.accuracyM, new Float32Array(capacity));
  }
}
