import { readConfig } from "./config";
import { runCommand } from "./operator-error";
import { serve } from "./serve";

runCommand(async () => serve(readConfig(process.env)));
