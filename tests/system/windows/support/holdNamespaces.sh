#!/usr/bin/env bash
# Creates namespaces with no route to the host's network, and prints the pid that identifies them.
# Every process in them ends when standard input closes.
set -euo pipefail

run_init() {
  hostname desk
  ip link set lo up
  # The daemon offers phones no loopback address, so it needs an interface of its own.
  ip link add eth0 up type bridge
  ip address add 192.168.50.10/24 dev eth0
  echo "$1"
  cat > /dev/null
}
export -f run_init

exec unshare --mount --net --pid --uts --fork --kill-child --mount-proc \
  bash -euo pipefail -c "run_init $$"
