# The host build: C++ tests, optionally under sanitizers (-DSANITIZERS=address,undefined or thread).
cmake_minimum_required(VERSION 3.22)
project(TactusEngineTests CXX)

set(SANITIZERS "" CACHE STRING "The value of -fsanitize")
if(SANITIZERS)
  add_compile_options(-fsanitize=${SANITIZERS} -fno-sanitize-recover=all -g1)
  add_link_options(-fsanitize=${SANITIZERS})
endif()

add_subdirectory(.. engine)

file(GLOB TEST_SOURCES CONFIGURE_DEPENDS *.cpp)
# It needs the sanitizers' allocator hooks, and is too slow under emulation.
if(NOT SANITIZERS)
  list(FILTER TEST_SOURCES EXCLUDE REGEX RealtimeTest.cpp)
endif()
add_executable(engine_tests ${TEST_SOURCES})
target_compile_options(engine_tests PRIVATE -O1 -Wall -Wextra -idirafter /usr/include)
target_link_libraries(engine_tests PRIVATE tactus_engine pthread)
