import { z } from "zod";

import { type Waypoint, WAYPOINT_CATEGORIES } from "@/types/library";
import type { Units } from "@/types/settings";

import { limitMeasure, radiusMeasure } from "./measure";

const pickedPhoto = z.object({ uri: z.string(), extension: z.string() });

const fields = z.object({
  name: z.string(),
  category: z.enum(WAYPOINT_CATEGORIES),
  description: z.string(),
  /** The stored file's name, or a photo that is not stored yet. */
  photo: z.union([z.string(), pickedPhoto]).nullable(),
  alertOn: z.boolean(),
  radius: z.string(),
  limit: z.string(),
});

export type PickedPhoto = z.infer<typeof pickedPhoto>;
export type WaypointFields = z.infer<typeof fields>;

export interface WaypointEdit {
  waypoint: Waypoint;
  /** To be stored, and named in the waypoint, when it is saved. */
  newPhoto: PickedPhoto | null;
}

export function waypointFields(waypoint: Waypoint, units: Units): WaypointFields {
  return {
    name: waypoint.name,
    category: waypoint.category,
    description: waypoint.description,
    photo: waypoint.photoFile,
    alertOn: waypoint.alertOn,
    radius: radiusMeasure(units).write(waypoint.alertRadiusM),
    limit: limitMeasure(units).write(waypoint.speedLimitKmh),
  };
}

/** Checks the editor's fields and applies them to `original`. */
export function waypointEditSchema(original: Waypoint, units: Units): z.ZodType<WaypointEdit, WaypointFields> {
  const [radii, limits] = [radiusMeasure(units), limitMeasure(units)];
  return fields.transform(({ name, category, description, photo, alertOn, radius, limit }, context) => {
    const alertRadiusM = radii.read(radius, original.alertRadiusM);
    if (alertRadiusM === null) context.addIssue({ code: "custom", path: ["radius"], message: radii.advice });

    const hasLimit = category === "speedLimit" && limit.trim() !== "";
    const speedLimitKmh = hasLimit ? limits.read(limit, original.speedLimitKmh) : null;
    if (hasLimit && speedLimitKmh === null)
      context.addIssue({ code: "custom", path: ["limit"], message: limits.advice });

    if (alertRadiusM === null) return z.NEVER;
    const stored = typeof photo === "string";
    return {
      waypoint: {
        ...original,
        name: name.trim(),
        category,
        description: description.trim(),
        photoFile: stored ? photo : null,
        alertOn,
        alertRadiusM,
        speedLimitKmh,
      },
      newPhoto: stored ? null : photo,
    };
  });
}
