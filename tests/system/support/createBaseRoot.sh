#!/usr/bin/env bash
# Creates the Debian root that the system tests use as a read-only base, and prints its path.
# The root is cached outside the repository, under a hash of the suite and the package list.
set -euo pipefail

if [ "$EUID" -ne 0 ]; then
  echo 'The system tests need root, because they create mount and network namespaces.' >&2
  exit 1
fi

packages=(
  avahi-daemon avahi-utils dbus i3lock iproute2 libpam-systemd libstdc++6
  openssh-client openssh-server pkexec polkitd procps sudo systemd
  xdotool xscreensaver xss-lock xvfb
)

# The tests copy in binaries that were built on the host, so the root has the host's release.
suite=$(. /etc/os-release && echo "$VERSION_CODENAME")
hash=$(echo "$suite ${packages[*]}" | sha256sum | cut -c 1-16)
cache_directory=${XDG_CACHE_HOME:-$HOME/.cache}/unlatch
base_root=$cache_directory/root-$hash

mkdir -p "$cache_directory"
exec 9> "$base_root.lock"
flock 9

if [ ! -d "$base_root" ]; then
  mirror=$(apt-get indextargets --no-release-info --format '$(REPO_URI)' "Release: $suite" 'Component: main' | sed -n 1p)
  eval "$(apt-config shell http_proxy Acquire::http::Proxy)"
  export http_proxy DEBIAN_FRONTEND=noninteractive

  partial_root=$base_root.partial
  rm -rf "$partial_root"
  # The mount namespace keeps debootstrap's mounts off the host if it is interrupted.
  unshare --mount debootstrap --variant=minbase "$suite" "$partial_root" "$mirror"

  # Exit status 101 tells the packages' scripts not to start their services.
  printf '#!/bin/sh\nexit 101\n' > "$partial_root/usr/sbin/policy-rc.d"
  chmod +x "$partial_root/usr/sbin/policy-rc.d"
  unshare --mount --pid --fork --root="$partial_root" --mount-proc \
    apt-get install --yes --no-install-recommends -o Dpkg::Options::=--force-unsafe-io "${packages[@]}"
  chroot "$partial_root" apt-get clean
  mv "$partial_root" "$base_root"
fi >&2

echo "$base_root"
