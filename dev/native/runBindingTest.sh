#!/usr/bin/env bash
# Builds the phone's C++ TurboModule with its host and runs test/binding/ under JavaScriptCore.
# Usage: runBindingTest.sh [sanitizers]   The default is thread. CMAKE_BUILD_PARALLEL_LEVEL limits the jobs.
set -euo pipefail
cd "$(dirname "$0")/../.."

sanitizers=${1-thread}
build_directory=$PWD/.cache/binding-${sanitizers:-plain}
storage_root=$(mktemp -d)
trap 'rm -rf "$storage_root"' EXIT

node node_modules/react-native/scripts/generate-codegen-artifacts.js -p . -t android -o "$build_directory" >/dev/null
npx rolldown test/binding/bindingTests.ts --format iife --transform.define __DEV__:false \
  --file "$build_directory/tests.js" >/dev/null
cmake -S test/binding -B "$build_directory" -G Ninja -DCMAKE_CXX_COMPILER=clang++-16 -DSANITIZERS="$sanitizers" \
  -DCODEGEN_DIRECTORY="$build_directory/android/app/build/generated/source/codegen/jni/react/renderer/components/TactusSpecs" \
  >/dev/null
cmake --build "$build_directory"

# JavaScriptCore is not instrumented, so ThreadSanitizer cannot see its own synchronization.
TSAN_OPTIONS="halt_on_error=1 ignore_noninstrumented_modules=1" \
  "$build_directory/binding_test" "$build_directory/tests.js" "$storage_root"
