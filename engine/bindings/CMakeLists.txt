# The native host as a static library, for Android and the binding test. iOS builds it through TactusNative.podspec.
file(GLOB HOST_SOURCES CONFIGURE_DEPENDS ${CMAKE_CURRENT_SOURCE_DIR}/host/*.cpp)
add_library(tactus_host STATIC ${HOST_SOURCES})
target_compile_options(tactus_host PRIVATE -O2 -Wall -Wextra)
target_link_libraries(tactus_host PUBLIC tactus_engine)
set_target_properties(tactus_host PROPERTIES POSITION_INDEPENDENT_CODE ON)
