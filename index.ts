// A headless start runs this file and renders nothing, so the location task is defined here and not in a route.
import "@/tasks/location-task";

import "expo-router/entry";
