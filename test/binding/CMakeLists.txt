# The real TurboModule and host under JavaScriptCore. dev/native/runBindingTest.sh builds and runs it.
cmake_minimum_required(VERSION 3.22)
project(TactusBindingTest CXX)

set(SANITIZERS "" CACHE STRING "The value of -fsanitize")
set(CODEGEN_DIRECTORY "" CACHE PATH "The directory of TactusSpecsJSI.h")
if(SANITIZERS)
  add_compile_options(-fsanitize=${SANITIZERS} -fno-sanitize-recover=all -g1)
  add_link_options(-fsanitize=${SANITIZERS})
endif()

get_filename_component(ROOT ${CMAKE_CURRENT_SOURCE_DIR}/../.. ABSOLUTE)
set(REACT_COMMON ${ROOT}/node_modules/react-native/ReactCommon)
set(JSC_RUNTIME ${ROOT}/node_modules/@react-native-community/javascriptcore/common)
find_path(JSC_HEADERS JavaScriptCore/JavaScript.h PATH_SUFFIXES webkitgtk-4.1 REQUIRED)

add_subdirectory(${ROOT}/engine engine)
add_subdirectory(${ROOT}/engine/bindings bindings)

# This header is React Native's only use of folly here, and the module needs nothing from it.
file(CONFIGURE OUTPUT ${CMAKE_BINARY_DIR}/shadow/react/bridging/Dynamic.h CONTENT "#pragma once\n")

add_executable(binding_test
  BindingRunner.cpp
  ${ROOT}/engine/bindings/turbo/AudioEngineModule.cpp
  ${JSC_RUNTIME}/JSCRuntime.cpp
  ${REACT_COMMON}/jsi/jsi/jsi.cpp
  ${REACT_COMMON}/react/bridging/LongLivedObject.cpp
  ${REACT_COMMON}/react/nativemodule/core/ReactCommon/TurboModule.cpp)
# NDEBUG keeps glog out. The module has the warning flags of React Native's Android build.
target_compile_definitions(binding_test PRIVATE NDEBUG)
set_source_files_properties(${ROOT}/engine/bindings/turbo/AudioEngineModule.cpp PROPERTIES COMPILE_OPTIONS "-Wall;-Werror")
target_include_directories(binding_test SYSTEM PRIVATE
  ${CMAKE_BINARY_DIR}/shadow ${CODEGEN_DIRECTORY} ${JSC_RUNTIME} ${JSC_HEADERS} ${REACT_COMMON} ${REACT_COMMON}/jsi
  ${REACT_COMMON}/callinvoker ${REACT_COMMON}/react/nativemodule/core)
target_link_libraries(binding_test PRIVATE tactus_host javascriptcoregtk-4.1 pthread)
