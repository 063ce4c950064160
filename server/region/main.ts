import { readConfig } from "../config";
import { runCommand } from "../operator-error";
import { addRegion } from "./add-region";

runCommand(async () => addRegion(process.argv.slice(2), readConfig(process.env)));
