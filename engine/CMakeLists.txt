# The engine as a static library, for the Android and host builds. It is optimized in debug builds too.
cmake_minimum_required(VERSION 3.22)
project(TactusEngine CXX)

file(GLOB_RECURSE ENGINE_SOURCES CONFIGURE_DEPENDS ${CMAKE_CURRENT_SOURCE_DIR}/*.cpp)
list(FILTER ENGINE_SOURCES EXCLUDE REGEX "^${CMAKE_CURRENT_SOURCE_DIR}/(bindings|tests)/")
list(APPEND ENGINE_SOURCES bindings/posix/PosixFileSystem.cpp bindings/posix/ThreadPool.cpp)

add_library(tactus_engine STATIC ${ENGINE_SOURCES})
target_include_directories(tactus_engine PUBLIC ${CMAKE_CURRENT_SOURCE_DIR})
target_compile_features(tactus_engine PUBLIC cxx_std_20)
# Without fused multiply-add contraction, every processor computes the same samples.
target_compile_options(tactus_engine PRIVATE -O3 -fno-exceptions -fno-math-errno -Wall -Wextra PUBLIC -ffp-contract=off)
set_target_properties(tactus_engine PROPERTIES POSITION_INDEPENDENT_CODE ON)
