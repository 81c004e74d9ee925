// The daemon's operations as background tasks. Listeners run on the host's thread, and never after
// the task is destroyed.
#pragma once

#include "provider/background_task.h"
#include "provider/daemon_client.h"
#include "provider/tile_user.h"

namespace unlatch {

struct UnlockListeners {
  // Receives the message to display while the phone is asked.
  TextListener on_pending;
  // Also reports a failure of the connection.
  std::function<void(const UnlockResult&)> on_result;
};

struct WatchListeners {
  // Runs after each connection to the daemon.
  std::function<void(const std::vector<PairedUser>&)> on_paired_users;
  // Receives the user. Never runs in the Credential UI.
  TextListener on_unlock_now;
};

// Raises one request. Destroying the task cancels the request on the phone.
std::unique_ptr<BackgroundTask> StartUnlockTask(CREDENTIAL_PROVIDER_USAGE_SCENARIO scenario,
                                                const TileUser& user,
                                                const UnlockListeners& listeners);

// Reconnects after a failure, because LogonUI can start before the service.
std::unique_ptr<BackgroundTask> StartWatchTask(CREDENTIAL_PROVIDER_USAGE_SCENARIO scenario,
                                               const WatchListeners& listeners);

}  // namespace unlatch
