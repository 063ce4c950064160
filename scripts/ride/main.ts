import { exportFile } from "./export";
import { inspect } from "./inspect";
import { replay } from "./replay";

const USAGE = `Usage: npm run -s ride -- COMMAND
  inspect FILE.gpx...            what the app would import from each file
  export IN.gpx OUT.gpx          import a file, and export all that it held
  replay COURSE.gpx FIXES.jsonl  follow and record a ride, and print what happens`;

async function run([command, ...files]: string[]): Promise<void> {
  if (command === "inspect" && files.length > 0) return inspect(files);
  if (command === "export" && files.length === 2) return exportFile(files[0], files[1]);
  if (command === "replay" && files.length === 2) return replay(files[0], files[1]);
  throw new Error(USAGE);
}

run(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
