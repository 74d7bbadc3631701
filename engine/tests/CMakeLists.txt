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
add_executable(engine_tests ${TEST_SOURCES})
target_compile_options(engine_tests PRIVATE -O1 -Wall -Wextra)
target_link_libraries(engine_tests PRIVATE tactus_engine pthread)
