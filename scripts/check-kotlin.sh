#!/usr/bin/env bash
# Lints all Kotlin, then compiles and tests the part that has no Android import.
# Create the environment with: micromamba create -y -p DIRECTORY -c conda-forge kotlin ktlint
set -euo pipefail

if [[ $# -ne 1 ]]; then
  echo "usage: $0 CONDA_ENVIRONMENT_DIRECTORY" >&2
  exit 2
fi

environment_directory=$(cd "$1" && pwd)
output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

run_tool() {
  micromamba run -p "$environment_directory" "$@"
}

cd "$(dirname "$0")/../modules/assisted-mode"

run_tool ktlint --relative 'android/src/**/*.kt' 'test/**/*.kt'
run_tool kotlinc -Werror -include-runtime -d "$output_directory/tests.jar" \
  android/src/main/java/app/benefitsguide/assistedmode/rules test
run_tool java -jar "$output_directory/tests.jar"
