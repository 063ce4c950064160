/** How far from an open way a route's start or end may lie. Unset, Valhalla snaps from 35 km with no word. */
export const SNAP_REACH_M = 2000;
export const MAX_CROW_FLIGHT_M = 2_000_000;

const UNUSED = { max_distance: 1, max_locations: 2, max_matrix_distance: 1, max_matrix_location_pairs: 1 };

/** Valhalla reads every one of these at start-up, also those of services that we never call. It listens nowhere. */
export function valhallaConfig(graphFolder: string): Record<string, unknown> {
  return {
    logging: { type: "" },
    mjolnir: {
      tile_dir: graphFolder,
      max_cache_size: 128 * 2 ** 20,
      concurrency: 1,
      // With levels of road, a long search would keep to the top one and miss the dirt.
      hierarchy: false,
      shortcuts: false,
      include_bicycle: false,
      include_pedestrian: false,
      data_processing: { use_admin_db: false, infer_internal_intersections: false, infer_turn_channels: false },
    },
    loki: {
      actions: ["route", "trace_attributes"],
      use_connectivity: true,
      service_defaults: {
        radius: 0,
        minimum_reachability: 50,
        search_cutoff: SNAP_REACH_M,
        node_snap_tolerance: 5,
        street_side_tolerance: 5,
        street_side_max_distance: 1000,
        heading_tolerance: 60,
        mvt_min_zoom_road_class: [7, 7, 8, 11, 11, 12, 13, 14],
        mvt_cache_min_zoom: 11,
        mvt_max_age: "1800",
      },
    },
    thor: { max_reserved_labels_count_astar: 100_000, max_reserved_labels_count_bidir_astar: 100_000 },
    meili: {
      mode: "auto",
      customizable: [],
      default: {
        sigma_z: 4.07,
        gps_accuracy: 5,
        beta: 3,
        max_route_distance_factor: 5,
        max_route_time_factor: 5,
        max_search_radius: 100,
        breakage_distance: 50_000,
        interpolation_distance: 10,
        search_radius: 10,
        turn_penalty_factor: 0,
      },
      auto: {},
      grid: { size: 500, cache_size: 64 },
    },
    service_limits: {
      auto: { ...UNUSED, max_distance: MAX_CROW_FLIGHT_M },
      pedestrian: { ...UNUSED, min_multimodal_walking_distance: 1, max_multimodal_walking_distance: 1 },
      isochrone: { ...UNUSED, max_contours: 1, max_time_contour: 1, max_distance_contour: 1 },
      // By default a route of over 200 km or 16,000 points can't be measured.
      trace: {
        max_distance: 5 * MAX_CROW_FLIGHT_M,
        max_shape: 1_000_000,
        max_gps_accuracy: 100,
        max_search_radius: 100,
        max_alternates: 0,
        max_alternates_shape: 0,
      },
      skadi: { max_shape: 1, min_resample: 10 },
      status: { allow_verbose: false },
      max_exclude_locations: 0,
      max_exclude_polygons_length: 0,
      max_reachability: 100,
      max_radius: 200,
      max_timedep_distance: 0,
      max_alternates: 0,
    },
  };
}
