# The step `apple` of .ci/native.

check_c_packer() {
  clang -std=c11 -Wall -Wextra -Werror -fsanitize=undefined -fsanitize-trap=undefined -o "$work/packer" \
    "$MODULE/ios/GridPacker.c" "$MODULE/testing/GridPackerTest.c" -lm
  "$work/packer" <"$MODULE/testing/gridCases.txt"
}

# GNUstep stands in for Foundation. It is built on GCC's runtime, of whose headers one line is not valid under ARC.
type_check() {
  mkdir -p "$work/runtime"
  cp -r "$(gcc -print-file-name=include)/objc" "$work/runtime"
  sed -i 's/object->class_pointer/Nil/' "$work/runtime/objc/runtime.h"

  local file standard
  for file in $(find "$MODULE/ios" -name '*.m' -o -name '*.mm'); do
    [[ $file == *.mm ]] && standard=c++20 || standard=gnu11
    clang -fsyntax-only -std=$standard -fobjc-arc -fblocks -fobjc-exceptions -fobjc-runtime=gnustep-2.0 -DGNUSTEP \
      -Wall -Wextra -Wno-unused-parameter -Wmismatched-parameter-types -Wmethod-signatures -Wenum-conversion -Werror \
      -isystem /usr/include/GNUstep -isystem "$work/runtime" -isystem "$work/codegen/ios" \
      -isystem "$STAND_INS/apple" -include "$STAND_INS/apple/Platform.h" "$file"
    echo "$file"
  done
}

apple() {
  apt_install_missing clang gobjc libgnustep-base-dev libblocksruntime-dev
  check_c_packer
  generate_specs ios
  type_check
}
