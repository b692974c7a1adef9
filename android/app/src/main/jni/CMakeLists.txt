cmake_minimum_required(VERSION 3.13)

# React Native loads the library by this name.
project(appmodules)
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

target_sources(${CMAKE_PROJECT_NAME} PRIVATE ../../../../../device/cpp/TimeZoneCache.cpp)
