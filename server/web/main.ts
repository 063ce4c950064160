import { readConfig } from "../config";
import { runCommand } from "../operator-error";
import { serve } from "../serve";
import { exportWebApp } from "./export-web";

runCommand(async () => serve({ ...readConfig(process.env), WEB_DIR: exportWebApp() }));
