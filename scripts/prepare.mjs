// Builds what the package ships. Installers run this for a tarball and for a git URL, but also after each install
// inside a checkout, which needs none of it. Plain JavaScript, as it may run before any install.
import { execFileSync } from "node:child_process";
import { existsSync, mkdirSync, realpathSync, unlinkSync } from "node:fs";
import { join, sep } from "node:path";

const { env, platform } = process;
const root = realpathSync(".");

function build() {
  // The locked dependencies go into this folder, even when the package itself is being installed with --global.
  const own = Object.entries(env).filter(([name]) => !/^npm_config_(global|location|prefix|call|package)$/i.test(name));
  // Output goes to stderr, because `npm pack` prints its result on stdout.
  const options = { env: Object.fromEntries(own), stdio: ["ignore", 2, 2] };
  execFileSync(process.execPath, ["scripts/setup.mjs"], options);
  execFileSync(process.execPath, ["--import", "tsx", "scripts/package/main.ts"], options);
}

/**
 * `npm install --global git+…` links its temporary clone where the package is about to be unpacked, and so loses the
 * package with the clone (npm/cli#6984). This puts the empty folder back. It is safe because package.json bundles
 * a dependency, which makes npm unpack this package before any other.
 */
function unlinkTemporaryClone() {
  const prefix = join(env.npm_config_global_prefix, platform === "win32" ? "" : "lib");
  const installed = join(prefix, "node_modules", env.npm_package_name);
  if (!existsSync(installed) || realpathSync(installed) !== root) return;
  unlinkSync(installed);
  mkdirSync(installed);
}

const startedInCheckout = (realpathSync(env.INIT_CWD ?? ".") + sep).startsWith(root + sep);
// npm sets this while it installs a git clone's own dependencies, and runs this script again afterwards.
const inTemporaryClone = env._PACOTE_NO_PREPARE_ && env.npm_config_global_prefix;

if (!startedInCheckout || env.npm_command === "pack") build();
else if (inTemporaryClone) unlinkTemporaryClone();
