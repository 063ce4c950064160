import { checkPointCount } from "./limits";

const BATCH_CHARACTERS = 32_000;
const STRETCH_CHARACTERS = 256_000;
const CROWD_OF_TAGS = 2000;

const PREFIX = "(?:[\\w.-]+:)?";
/** Opens a comment or CDATA, or else captures the name of a tag that a batch may start at. */
const LANDMARK = `<(?:!--|!\\[CDATA\\[|${PREFIX}(trkpt|rtept|rpt|wpt|trkseg|trk|rte|gpx)[\\s/>]|(/)${PREFIX}gpx\\s*>)`;
const END_OF_POINT = new RegExp(`^<[^<>]*/>|</${PREFIX}(?:trkpt|rtept|rpt|wpt)\\s*>`, "i");

export interface BatchPlan {
  /** Where each batch starts, then where the last one ends. Empty when the text is not GPX. */
  cuts: number[];
  cutOff: boolean;
}

/**
 * Cuts up a long run with no point in it, but only where it is crowded with tags. Few tags are quick to parse, and may
 * be a description with a picture in it, which must stay whole.
 */
function cutsInStretch(text: string, from: number, to: number): number[] {
  const cuts: number[] = [];
  for (let end = from + STRETCH_CHARACTERS; end < to; end += STRETCH_CHARACTERS) {
    const stretch = text.slice(end - STRETCH_CHARACTERS, end);
    if (stretch.split("<", CROWD_OF_TAGS).length < CROWD_OF_TAGS) continue;
    const firstOpening = stretch.search(/<\w/);
    if (firstOpening >= 0) cuts.push(end - STRETCH_CHARACTERS + firstOpening);
  }
  return cuts;
}

/**
 * Finds where the text can be cut so that no point, comment or CDATA is split, and counts the points on the way, so
 * that too many are refused before any is parsed. All that precedes the root, a DTD included, is left out.
 */
export async function planBatches(text: string, pause: () => Promise<void>): Promise<BatchPlan> {
  const landmark = new RegExp(LANDMARK, "gi");
  const cuts: number[] = [];
  let lastTagAt = -1;
  let closed = false;
  let plainFrom = 0;
  let linePoints = 0;
  let waypoints = 0;

  for (let found = landmark.exec(text); found; found = landmark.exec(text)) {
    const at = found.index;
    const name = found[1]?.toLowerCase();
    if (cuts.length === 0 && name === "gpx") cuts.push(at);
    else if (cuts.length > 0 && at - plainFrom > STRETCH_CHARACTERS) cuts.push(...cutsInStretch(text, plainFrom, at));

    if (name || found[2]) {
      closed = !name;
      lastTagAt = at;
      if (name === "wpt") waypoints++;
      else if (name?.endsWith("pt")) linePoints++;
      if (at - cuts[cuts.length - 1] >= BATCH_CHARACTERS) {
        cuts.push(at);
        checkPointCount(Math.max(linePoints, waypoints));
        await pause();
      }
    } else {
      const end = text.indexOf(found[0] === "<!--" ? "-->" : "]]>", landmark.lastIndex);
      if (end < 0) break;
      landmark.lastIndex = end;
    }
    plainFrom = landmark.lastIndex;
  }
  checkPointCount(Math.max(linePoints, waypoints));
  if (cuts.length === 0) return { cuts, cutOff: false };

  // Of a file that is cut off, the last point counts only if it is whole.
  const lastPoint = closed ? null : END_OF_POINT.exec(text.slice(lastTagAt));
  const end = lastTagAt + (lastPoint ? lastPoint.index + lastPoint[0].length : 0);
  return { cuts: [...cuts.filter((cut) => cut < end), end], cutOff: !closed };
}
