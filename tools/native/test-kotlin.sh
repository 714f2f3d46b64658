#!/usr/bin/env bash
# Lints every Kotlin file, then compiles android/core and runs its JUnit tests. Needs no Android SDK.
# ktlint, kotlinc and java must be on PATH. GSON_JAR, JUNIT_JAR and HAMCREST_JAR override Debian's locations.
set -euo pipefail

cd "$(dirname "${BASH_SOURCE[0]}")/../../android"

jars=(
    "${GSON_JAR:-/usr/share/java/gson.jar}"
    "${JUNIT_JAR:-/usr/share/java/junit4.jar}"
    "${HAMCREST_JAR:-/usr/share/java/hamcrest.jar}"
)

for tool in ktlint kotlinc java; do
    command -v "$tool" >/dev/null || { echo "$tool is not on PATH. See docs/android.md." >&2; exit 1; }
done
for jar in "${jars[@]}"; do
    [[ -f "$jar" ]] || { echo "$jar does not exist. See docs/android.md." >&2; exit 1; }
done

classpath=$(IFS=:; echo "${jars[*]}")
output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

ktlint --relative '*/src/**/*.kt'

# The language version is that of kotlinVersion in android/build.gradle.
kotlinc core/src/main/kotlin core/src/test/kotlin -Werror -language-version 2.1 -api-version 2.1 -jvm-target 17 \
    -classpath "$classpath" -include-runtime -d "$output_directory/tests.jar"

test_classes=()
while IFS= read -r path; do
    class_path=${path%.kt}
    test_classes+=("${class_path//\//.}")
done < <(cd core/src/test/kotlin && find app -name '*Test.kt' | sort)

java -Ddusklatch.vectors=../test/vectors -classpath "$output_directory/tests.jar:$classpath" \
    org.junit.runner.JUnitCore "${test_classes[@]}"
