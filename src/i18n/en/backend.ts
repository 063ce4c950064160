/** `errors` is keyed by the code of a failed call. */
export const backend = {
  retry: "Try again",
  errors: {
    noServer: "This copy of the app has no server.",
    unreachable: "The server can't be reached. Check your connection and try again.",
    badReply: "The server's answer could not be read.",
    serverFault: "The server had a problem. Try again later.",
    tooManyRequests: "Too many requests. Wait a minute and try again.",
    noImagery: "This server has no satellite imagery.",
    startOutsideData: "The start is outside the map's data.",
    endOutsideData: "The destination is outside the map's data.",
    noWayThrough: "There is no open way between these places.",
    samePlace: "The start and the destination are the same place.",
    routeTooLong: "These places are too far apart. Plan the route in stages.",
    routingBusy: "The server is busy. Try again in a moment.",
    routingUnavailable: "Routing is not running on the server.",
    tooManyStations: "There are too many fuel stations here to list.",
  },
} as const;
