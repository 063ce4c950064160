import { checkPointCount } from "./limits";

const BATCH_CHARACTERS = 32_000;
/** A stretch this long with no point in it is cut at any tag. */
const LONGEST_STRETCH = 256_000;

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
    while (at - cuts[cuts.length - 1] > LONGEST_STRETCH) {
      const tagAt = text.indexOf("<", Math.max(plainFrom, cuts[cuts.length - 1] + LONGEST_STRETCH));
      if (tagAt >= at) break;
      cuts.push(tagAt);
    }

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
