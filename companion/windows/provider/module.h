#pragma once

#include "common/win32.h"

namespace unlatch {

// Returns this DLL and keeps it loaded until the process exits, because a detached thread can
// outlive the last COM object.
inline HMODULE GetPinnedModule() {
  HMODULE module = nullptr;
  CheckSuccess(
      GetModuleHandleExW(GET_MODULE_HANDLE_EX_FLAG_FROM_ADDRESS | GET_MODULE_HANDLE_EX_FLAG_PIN,
                         reinterpret_cast<LPCWSTR>(&GetPinnedModule), &module),
      "GetModuleHandleExW");
  return module;
}

}  // namespace unlatch
