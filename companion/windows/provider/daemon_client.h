// The daemon's operations that the provider uses. Each function blocks and throws as
// DaemonConnection does.
#pragma once

#include <functional>
#include <string>
#include <vector>

#include "common/secret.h"

namespace unlatch {

struct UnlockResult {
  // One line for the tile.
  std::wstring message;
  // Empty unless the owner approved.
  SecretText password = {};
};

using TextListener = std::function<void(const std::wstring&)>;

std::vector<std::wstring> ListPairedUsers(HANDLE cancel_signal);

// Raises a request and waits for its result. `on_pending` receives the message to display in the
// meantime.
UnlockResult RequestUnlock(const std::wstring& user, std::string_view kind,
                           const TextListener& on_pending, HANDLE cancel_signal);

// Reports the computer as locked, and passes the user of each Unlock now to `on_unlock_now`.
[[noreturn]] void WatchUnlockNow(const TextListener& on_unlock_now, HANDLE cancel_signal);

// Disables the stored password of `user` until the owner replaces it.
void ReportRejectedPassword(const std::wstring& user);

}  // namespace unlatch
