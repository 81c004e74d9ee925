// Who may open the pipe and the state directory, and in which role.
#pragma once

#include <filesystem>
#include <string_view>

#include "common/pipe.h"
#include "common/win32.h"

namespace unlatch {

// Admits SYSTEM and elevated administrators.
LocalPointer<void> CreatePipeSecurityDescriptor();

// Creates `directory` if necessary, and replaces its DACL with one that admits only SYSTEM and
// elevated administrators.
void PrepareStateDirectory(const std::filesystem::path& directory);

// Returns "system" or "administrator", and throws for any other client. Windows reports the
// identity only after a read from `pipe`.
std::string_view GetClientRole(const Pipe& pipe);

}  // namespace unlatch
