import { PolylineBuilder } from "@/lib/geo/polyline-builder";
import type { NewLine } from "@/lib/library/content";

import { declaresStatute } from "./extensions";
import { OWN_CREATOR, OWN_LABELS } from "./own-format";
import { FOREIGN_LABELS, plainName } from "./plain-text";
import { readTime } from "./read-time";
import { readNumber, readPosition } from "./values";
import { attributeOf, descendantsOf, type XmlElement } from "./xml-batch-reader";

interface OpenLine extends Omit<NewLine, "line"> {
  points: PolylineBuilder;
}

const STRUCTURE = new Set(["trk", "rte", "trkseg", "trkpt", "rtept", "wpt"]);
const isStructure = ({ name }: XmlElement): boolean => STRUCTURE.has(name);

/** Gathers a file's lines and waypoints from its elements, batch after batch. */
export class GpxCollector {
  readonly lines: NewLine[] = [];
  /** Read last, because a roadbook may state its units after them. */
  readonly waypoints: XmlElement[] = [];
  statute = false;
  labels = FOREIGN_LABELS;
  skippedPoints = 0;
  /** The first time that could not be read. */
  unclearTime: string | null = null;
  private current: OpenLine | null = null;

  take(elements: XmlElement[], parentName = ""): void {
    for (const element of elements) {
      switch (element.name) {
        case "gpx":
          if (attributeOf(element, "creator") === OWN_CREATOR) this.labels = OWN_LABELS;
          this.take(element.children);
          break;
        case "trk":
        case "rte":
          if (!element.resumed) this.startLine(element.name === "trk" ? "track" : "route");
          this.take(element.children, element.name);
          break;
        case "trkseg":
          if (!element.resumed) this.current?.points.endSegment();
          this.take(element.children);
          break;
        case "trkpt":
        case "rtept":
        case "wpt":
          this.takePoint(element);
          break;
        case "metadata":
        case "extensions":
          this.statute ||= declaresStatute(descendantsOf(element));
          break;
        default:
          if (parentName) this.takeLabel(element);
          this.take(element.children);
      }
    }
  }

  endLine(): void {
    if (this.current && this.current.points.count > 0) {
      const { points, ...labels } = this.current;
      this.lines.push({ ...labels, line: points.build() });
    }
    this.current = null;
  }

  private startLine(kind: NewLine["kind"]): OpenLine {
    this.endLine();
    return (this.current = { kind, name: "", notes: "", points: new PolylineBuilder() });
  }

  private takeLabel({ name, text }: XmlElement): void {
    if (!this.current) return;
    if (name === "name") this.current.name = this.labels.name(text);
    else if (name === "desc") this.current.notes = this.labels.text(text) || this.current.notes;
    else if (name === "cmt") this.current.notes ||= this.labels.text(text);
  }

  private takeWaypoint(wpt: XmlElement): void {
    const last = this.waypoints[this.waypoints.length - 1];
    if (wpt.resumed) last.children = last.children.concat(wpt.children);
    else this.waypoints.push(wpt);
  }

  private takePoint(point: XmlElement): void {
    if (point.children.some(isStructure)) {
      // Its closing tag is missing, so all that follows seems to lie within it.
      this.takePoint({ ...point, children: point.children.filter((child) => !isStructure(child)) });
      return this.take(point.children.filter(isStructure));
    }
    if (point.name === "wpt") return this.takeWaypoint(point);
    const { points } = this.current ?? this.startLine(point.name === "trkpt" ? "track" : "route");
    if (!point.resumed) this.addPoint(points, point);
    if (point.name !== "rtept") return;
    // Garmin's road from this route point to the next.
    for (const inner of descendantsOf(point)) if (inner.name === "rpt" && !inner.resumed) this.addPoint(points, inner);
  }

  private addPoint(points: PolylineBuilder, point: XmlElement): void {
    const position = readPosition(point);
    if (!position) {
      this.skippedPoints++;
      return;
    }
    let altM = NaN;
    let timeMs = NaN;
    let speedMps = NaN;
    for (let i = 0; i < point.children.length; i++) {
      const { name, text } = point.children[i];
      if (name === "ele") altM = readNumber(text);
      else if (name === "time") timeMs = this.timeOf(text);
      else if (name === "speed") speedMps = readNumber(text);
    }
    points.add(position.lat, position.lon, altM, timeMs, speedMps);
  }

  private timeOf(written: string): number {
    const timeMs = readTime(written);
    if (written && Number.isNaN(timeMs)) this.unclearTime ??= plainName(written).slice(0, 40);
    return timeMs;
  }
}
