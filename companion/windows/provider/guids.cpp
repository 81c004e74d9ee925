// Defines the GUIDs and property keys that mingw-w64's libraries lack. Headers that follow
// <initguid.h> define them instead of declaring them.

#include <windows.h>

#include <initguid.h>

#include <credentialprovider.h>
#include <propkey.h>
#include <shlguid.h>
