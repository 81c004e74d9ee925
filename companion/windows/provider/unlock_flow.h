#pragma once

#include "provider/background_task.h"
#include "provider/daemon_client.h"
#include "provider/tile_user.h"

namespace unlatch {

// The state of one tile, from selection to an approved password. It is used only on the host's
// thread, and no method blocks.
class UnlockFlow {
 public:
  enum class State { kIdle, kWaitingForInput, kPending, kApproved };

  // `on_change` runs after each change of the state or the status text.
  UnlockFlow(CREDENTIAL_PROVIDER_USAGE_SCENARIO scenario, TileUser user, Callback on_change);

  State GetState() const { return state_; }
  const std::wstring& GetStatusText() const { return status_text_; }

  // Raises a request, unless one is pending or approved.
  void StartRequest();

  // Calls StartRequest as soon as HasInputSince(`earliest_time_ms`).
  void StartRequestAfterInput(ULONGLONG earliest_time_ms);

  // Has no effect on an approved password: the host may deselect the tile while it enumerates the
  // tiles again to sign in.
  void CancelRequest();

  // Requires kApproved, and leaves no copy of the password.
  SecretText TakePassword();

  // Ends the current state and displays `status_text`.
  void ResetState(std::wstring status_text);

 private:
  void HandleResult(const UnlockResult& result);
  void SetState(State state, std::wstring status_text);

  const CREDENTIAL_PROVIDER_USAGE_SCENARIO scenario_;
  const TileUser user_;
  const Callback on_change_;

  State state_ = State::kIdle;
  std::wstring status_text_;
  SecretText password_;
  std::unique_ptr<BackgroundTask> request_task_;
  // Ends the current state: on input, on Ctrl+Alt, or after a timeout.
  std::unique_ptr<BackgroundTask> state_timer_;
};

}  // namespace unlatch
