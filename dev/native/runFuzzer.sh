#!/usr/bin/env bash
# Fuzzes the WAV and AIFF readers under sanitizers. Usage: runFuzzer.sh [seconds] [directory of seed files]
set -euo pipefail
cd "$(dirname "$0")/../.."
directory=.cache/native/fuzz
mkdir -p "$directory/corpus"
clang++-16 -std=c++20 -O1 -g -fsanitize=fuzzer,address,undefined -fno-sanitize-recover=all -Iengine \
  engine/tests/fuzz/AudioFileFuzzer.cpp engine/files/{Adpcm,AiffFormat,AudioFileReader,AudioFormat,PcmDecoding,WavFormat}.cpp \
  engine/api/Json.cpp -o "$directory/fuzzer"
"$directory/fuzzer" -max_total_time="${1:-600}" -max_len=4096 -artifact_prefix="$directory/" -verbosity=0 -print_final_stats=1 \
  "$directory/corpus" ${2:+"$2"}
