# Kotlin in the app's own version, with a JDK and ktlint.
readonly KOTLIN_ENV="${XDG_CACHE_HOME:-$HOME/.cache}/thermal-inspection/kotlin-2.1.20-ktlint-1.8.0"

install_kotlin() {
  [[ -x $KOTLIN_ENV/bin/ktlint ]] ||
    micromamba create -y -q -p "$KOTLIN_ENV" -c conda-forge kotlin=2.1.20 ktlint=1.8.0 openjdk=21 >&2
}

with_kotlin() {
  micromamba run -p "$KOTLIN_ENV" "$@"
}
