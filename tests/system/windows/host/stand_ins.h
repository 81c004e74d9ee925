// Stand-ins for the Windows functions that Wine only stubs. They replace entries in the import
// table of the loaded provider, so the DLL under test is the release DLL. Each result encodes the
// call's arguments, which lets a test check what the provider asked for.
#pragma once

#include <windows.h>

namespace unlatch {

struct SessionState {
  bool is_user_signed_in = false;
  bool is_remote = false;
};

inline SessionState session_state;

void InstallStandIns(HMODULE provider_module);

}  // namespace unlatch
