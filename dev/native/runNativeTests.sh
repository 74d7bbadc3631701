#!/usr/bin/env bash
# npm run test:native: C++ format and lint, the engine's tests under sanitizers and as NEON code, and the real binding.
set -euo pipefail
cd "$(dirname "$0")/../.."
directory=$PWD/.cache/native
mkdir -p "$directory"

check_format() {
  find engine dev test android/app/src -name '*.cpp' -o -name '*.h' | xargs clang-format-16 --dry-run --Werror
}

# One unit a directory, as the WebAssembly build has, because each unit parses the standard headers anew.
check_lint() {
  for source_directory in $(find engine -name '*.cpp' -not -path 'engine/tests/*' -not -path 'engine/bindings/turbo/*' \
    -not -path 'engine/bindings/wasm/*' -printf '%h\n' | sort -u); do
    unit=$directory/lint-${source_directory//\//-}.cpp
    printf '#include "%s"\n' "$PWD/$source_directory"/*.cpp >"$unit"
    echo "$unit"
  done | xargs -P "$(nproc)" -I{} clang-tidy-16 --quiet --config-file=.clang-tidy {} -- -std=c++20 -Iengine 2>&1 | { grep -v 'warnings generated' || true; }
}

# Usage: build_tests <name> <CMake option>...
build_tests() {
  cmake -S engine/tests -B "$directory/$1" -G Ninja --log-level=WARNING "${@:2}"
  cmake --build "$directory/$1" >"$directory/$1.log" || { cat "$directory/$1.log"; exit 1; }
}

check_format
check_lint

export TACTUS_TEST_GRAPH=$directory/test-graph.json
npx tsx dev/native/writeTestGraph.ts "$TACTUS_TEST_GRAPH"

echo 'Engine tests under AddressSanitizer and UndefinedBehaviorSanitizer'
build_tests address -DCMAKE_CXX_COMPILER=clang++-16 -DSANITIZERS=address,undefined
"$directory/address/engine_tests"

echo 'Thread hand-offs under ThreadSanitizer'
build_tests thread -DCMAKE_CXX_COMPILER=clang++-16 -DSANITIZERS=thread
"$directory/thread/engine_tests" --test-suite=threads

echo 'Kernel, voice and file tests as aarch64 NEON code'
build_tests aarch64 -DCMAKE_SYSTEM_NAME=Linux -DCMAKE_CXX_COMPILER=aarch64-linux-gnu-g++ -DCMAKE_EXE_LINKER_FLAGS=-static
qemu-aarch64 "$directory/aarch64/engine_tests"

bash dev/native/runBindingTest.sh
