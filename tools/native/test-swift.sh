#!/usr/bin/env bash
# Tests the Foundation-only Swift package, then parses and lints every Swift file of the app.
# Uses `swift` from PATH or, when SWIFT_CHROOT is set, from that root file system (which needs root).
set -euo pipefail

project_root=$(cd "$(dirname "${BASH_SOURCE[0]}")/../.." && pwd)

if [ -n "${SWIFT_CHROOT:-}" ]; then
    # The mounts are private to the new namespace and end with it.
    exec unshare --mount bash -euo pipefail -c '
        mount -t proc proc "$1/proc"
        mount --rbind /dev "$1/dev"
        mount --bind -o ro "$2" "$1/mnt"
        exec chroot "$1" env -i HOME=/root PATH=/usr/bin:/bin bash /mnt/tools/native/test-swift.sh
    ' bash "$SWIFT_CHROOT" "$project_root"
fi

if ! command -v swift >/dev/null; then
    echo 'swift is not on PATH. Install Swift 6, or set SWIFT_CHROOT to a root file system that has it.' >&2
    exit 1
fi

build_directory=$(mktemp -d)
trap 'rm -rf "$build_directory"' EXIT
cd "$project_root/ios"

list_swift_files() {
    find . \( -name Pods -o -name build -o -name .build \) -prune -o -name '*.swift' -print0
}

swift test --disable-swift-testing --package-path DusklatchCore --scratch-path "$build_directory" -Xswiftc -warnings-as-errors
list_swift_files | xargs -0 swiftc -parse
list_swift_files | xargs -0 swift format lint --strict --parallel
