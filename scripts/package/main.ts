import { runCommand } from "../../server/operator-error";
import { inPackage } from "../../server/package-root";
import { exportWebApp } from "../../server/web/export-web";
import { bundleBin } from "./bundle-bin";

runCommand(async () => {
  exportWebApp();
  await bundleBin(inPackage());
});
