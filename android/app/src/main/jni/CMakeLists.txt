# React Native's application library, which takes every .cpp file of this directory, with the engine linked in.
cmake_minimum_required(VERSION 3.22)
project(appmodules)

include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

get_filename_component(ENGINE_DIRECTORY ${CMAKE_CURRENT_SOURCE_DIR}/../../../../../engine ABSOLUTE)
add_subdirectory(${ENGINE_DIRECTORY} engine)
add_subdirectory(${ENGINE_DIRECTORY}/bindings bindings)

target_sources(${CMAKE_PROJECT_NAME} PRIVATE ${ENGINE_DIRECTORY}/bindings/turbo/AudioEngineModule.cpp)
target_link_libraries(${CMAKE_PROJECT_NAME} tactus_host aaudio)
