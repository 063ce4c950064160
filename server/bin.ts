#!/usr/bin/env node
import { version } from "../package.json";
import { readConfig } from "./config";
import { OperatorError, runCommand } from "./operator-error";
import { inPackage } from "./package-root";
import { addRegion, REGION_USAGE } from "./region/add-region";
import { serve } from "./serve";

const HELP = `Usage:
  off-road-gps
      Serves the app and its server. With no region added, the map is a made-up valley.
  off-road-gps ${REGION_USAGE}
      Builds the region to serve from an OSM PBF extract and SRTM .hgt files.
  off-road-gps --help | --version

Settings, as environment variables:
  PORT             Default 8080
  HOST             Default 127.0.0.1. 0.0.0.0 lets other machines in
  DATA_DIR         Default ./data. Holds the region and the embedded database
  DATABASE_URL     A PostgreSQL server in place of the embedded database
  SMS_GATEWAY_URL  Gets POST {to, text} for each sign-in code. With none, codes are printed here
  SATELLITE_TILES  Imagery: a URL with {z}, {x} and {y}, or a PMTiles file

The others are in ${inPackage("docs", "server.md")}`;

runCommand(async () => {
  const args = process.argv.slice(2);
  const [command, ...rest] = args;
  if (args.includes("--help") || args.includes("-h")) return console.log(HELP);
  if (command === "--version" || command === "-v") return console.log(version);
  if (command === "region") return addRegion(rest, readConfig(process.env));
  if (command !== undefined) throw new OperatorError(`There is no command or option "${command}".\n\n${HELP}`);
  return serve({ WEB_DIR: inPackage("dist", "web"), ...readConfig(process.env) });
});
