// A lock between processes. It guards the first install, so no library is there to do it.
import { readFileSync, rmSync, writeFileSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";

const RETRY_MS = 200;

function take(lockFile) {
  try {
    writeFileSync(lockFile, String(process.pid), { flag: "wx" });
    return true;
  } catch (error) {
    if (error.code === "EEXIST") return false;
    throw error;
  }
}

function holderHasDied(lockFile) {
  try {
    const holder = Number(readFileSync(lockFile, "utf8"));
    // Signal 0 only asks whether the process exists. A restarted container can give us the dead holder's number.
    process.kill(holder, 0);
    return holder === process.pid;
  } catch (error) {
    return error.code === "ESRCH";
  }
}

export async function runInTurn(lockFile, work) {
  for (let tries = 0; !take(lockFile); tries++) {
    if (tries === 1) console.error(`Waiting for another command's set-up. If none is running, delete ${lockFile}.`);
    if (holderHasDied(lockFile)) rmSync(lockFile, { force: true });
    else await sleep(RETRY_MS);
  }
  try {
    work();
  } finally {
    rmSync(lockFile, { force: true });
  }
}
