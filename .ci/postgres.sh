# Sourced: starts a throwaway PostgreSQL on loopback, sets TEST_DATABASE_URL, and removes it all when the shell exits.
if ! compgen -G '/usr/lib/postgresql/*/bin/initdb' >/dev/null; then
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq postgresql
fi
pg_bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -1)
pg_dir=$(mktemp -d /tmp/off-road-gps-postgres.XXXXXX)
pg_port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { process.stdout.write(String(s.address().port)); s.close(); })')
pg_password=$(node -p 'crypto.randomUUID()')
echo "$pg_password" >"$pg_dir/password"

# PostgreSQL refuses to run as root.
pg_as=()
if [ "$(id -u)" = 0 ]; then
  chown -R postgres "$pg_dir"
  pg_as=(setpriv --reuid postgres --regid postgres --init-groups)
fi
pg() { (cd "$pg_dir" && "${pg_as[@]}" "$pg_bin/$1" -D "$pg_dir/data" "${@:2}" >/dev/null); }

trap 'pg pg_ctl -m immediate stop || true; rm -rf "$pg_dir"' EXIT
pg initdb -U postgres -A scram-sha-256 --pwfile "$pg_dir/password" -E UTF8 --no-locale --no-sync
pg pg_ctl -w -l "$pg_dir/log" -o "-h 127.0.0.1 -p $pg_port -k $pg_dir" start
export TEST_DATABASE_URL="postgres://postgres:$pg_password@127.0.0.1:$pg_port/postgres"
