#!/usr/bin/env bash
# Usage: bootScratchRoot.sh BASE_ROOT HOSTNAME
# Boots systemd in a throwaway overlay of BASE_ROOT, in new namespaces whose only interface is
# loopback. Prints the pid of systemd, and ends every process when standard input closes.
set -euo pipefail

base_root=$1
hostname=$2

start_systemd() {
  local base_root=$1 hostname=$2

  mount -t tmpfs tmpfs /mnt
  mkdir /mnt/upper /mnt/work /mnt/root
  mount -t overlay overlay -o "lowerdir=$base_root,upperdir=/mnt/upper,workdir=/mnt/work" /mnt/root
  cd /mnt/root

  # Kernel settings are read-only, and /dev has none of the host's disks or input devices.
  mount -t proc proc proc
  mount --bind -o ro proc/sys proc/sys
  mount -t sysfs -o ro sysfs sys
  mount -t cgroup2 cgroup2 sys/fs/cgroup
  mount -t tmpfs -o mode=755 tmpfs dev
  cp -a /dev/{full,null,random,tty,urandom,zero} dev
  mkdir dev/pts
  mount -t devpts -o newinstance,gid=5,mode=620,ptmxmode=666 devpts dev/pts
  ln -s pts/ptmx dev/ptmx

  echo "$hostname" > etc/hostname
  echo "127.0.0.1 localhost $hostname" > etc/hosts
  : > etc/resolv.conf

  pivot_root . mnt
  umount --lazy /mnt
  exec env -i container=unlatch \
    setpriv --bounding-set -audit_read,-sys_boot,-sys_module,-sys_rawio,-sys_time,-syslog \
    /lib/systemd/systemd --unit=basic.target systemd.mask=timers.target
}
export -f start_systemd

# systemd manages only this cgroup, which is the root of its cgroup namespace.
cgroup_mount=$(findmnt --types cgroup2 --first-only --noheadings --output TARGET)
cgroup=$cgroup_mount$(sed -n 's/^0:://p' /proc/self/cgroup)/unlatch-$$
mkdir "$cgroup"
trap 'find "$cgroup" -depth -type d -delete' EXIT
trap '' INT

(
  echo "$BASHPID" > "$cgroup/cgroup.procs"
  exec unshare --cgroup --ipc --mount --net --pid --uts --fork --kill-child \
    bash -euo pipefail -c 'start_systemd "$@"' start_systemd "$base_root" "$hostname"
) < /dev/null >&2 &
unshare_pid=$!

# The child is named systemd only after pivot_root. Before that, its root is the host's.
until systemd_pid=$(pgrep --parent "$unshare_pid" --exact systemd); do
  kill -0 "$unshare_pid"
  sleep 0.01
done
echo "$systemd_pid"

cat > /dev/null
kill -KILL "$systemd_pid"
wait "$unshare_pid" || true
