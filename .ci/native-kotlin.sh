# The step `kotlin` of .ci/native.

readonly SOURCES=$MODULE/android/src
readonly REACT=node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react
readonly KOTLIN_LIB=$KOTLIN_ENV/libexec/kotlin/lib
readonly JVM_CLASSPATH=$work/platform:$KOTLIN_LIB/kotlin-stdlib.jar:$KOTLIN_LIB/annotations-13.0.jar:/usr/share/java/gson.jar:/usr/share/java/junit4.jar

# A short run is over before the JVM's slower compiler pays.
kotlin_compile() {
  JAVA_OPTS='-Xmx1g -XX:TieredStopAtLevel=1' with_kotlin kotlinc -classpath "$JVM_CLASSPATH" "$@"
}

# All that the wrapper builds on: React Native's own Kotlin where it needs no Android, codegen's output, and the stand-ins.
compile_platform() {
  local java=("$STAND_INS/jvm" "$work/codegen/android/java")
  mkdir -p "$work/platform"
  kotlin_compile -nowarn -d "$work/platform" "${java[@]}" \
    "$REACT"/bridge/{Callback,Dynamic,DynamicFrom{Array,Map},JavaOnly{Array,Map},Promise,ReactMethod}.kt \
    "$REACT"/bridge/{Readable{Array,Map,MapKeySetIterator,Type},Writable{Array,Map}}.kt \
    "$REACT"/module/model/ReactModuleInfo{,Provider}.kt "$REACT/turbomodule/core/interfaces/TurboModule.kt"
  find "${java[@]}" -name '*.java' >"$work/java-files"
  with_kotlin javac -Werror -classpath "$JVM_CLASSPATH" -d "$work/platform" "@$work/java-files"
}

kotlin() {
  apt_install_missing junit4 libgoogle-gson-java
  install_kotlin
  with_kotlin ktlint --relative 'android/app/src/**/*.kt' "$MODULE/**/*.kt" 'bench/**/*.kt'

  generate_specs android
  compile_platform
  kotlin_compile -Werror -d "$work/withoutSdk" "$SOURCES"/{main,withoutSdk}/java
  kotlin_compile -Werror -d "$work/withSdk" "$SOURCES"/{main,withSdk,test}/java "$MODULE/testing/jvm"

  local classpath=$work/withSdk:$JVM_CLASSPATH
  (cd "$MODULE/android" && with_kotlin java -classpath "$classpath" \
    org.junit.runner.JUnitCore com.thermalinspection.vendorcamera.GridPackerTest)
  CLASSPATH=$classpath with_kotlin npx jest --config "$MODULE/testing/jvm/jest.config.js" --runInBand
}
