#include "provider/unlock_flow.h"

#include "provider/daemon_tasks.h"
#include "provider/user_input.h"

namespace unlatch {
namespace {

// Windows can show a "Sign in" button instead of signing in at once.
constexpr DWORD kPasswordLifetimeMs = 15000;

constexpr wchar_t kIdleText[] = L"Approve with your phone instead of typing.";
constexpr wchar_t kWaitingForInputText[] = L"Press any key to ask your phone.";
constexpr wchar_t kConnectingText[] = L"Asking your phone…";
constexpr wchar_t kCancelledText[] = L"Cancelled.";

}  // namespace

UnlockFlow::UnlockFlow(CREDENTIAL_PROVIDER_USAGE_SCENARIO scenario, TileUser user,
                       Callback on_change)
    : scenario_(scenario),
      user_(std::move(user)),
      on_change_(std::move(on_change)),
      status_text_(kIdleText) {}

void UnlockFlow::StartRequest() {
  if (state_ == State::kPending || state_ == State::kApproved) {
    return;
  }
  request_task_ = StartUnlockTask(
      scenario_, user_,
      {.on_pending = [this](const std::wstring& message) { SetState(State::kPending, message); },
       .on_result = [this](const UnlockResult& result) { HandleResult(result); }});
  state_timer_ = WatchCancelHotkey([this] { CancelRequest(); });
  SetState(State::kPending, kConnectingText);
}

void UnlockFlow::StartRequestAfterInput(ULONGLONG earliest_time_ms) {
  if (HasInputSince(earliest_time_ms)) {
    StartRequest();
  } else if (state_ == State::kIdle) {
    state_timer_ = WatchForInput(earliest_time_ms, [this] { StartRequest(); });
    SetState(State::kWaitingForInput, kWaitingForInputText);
  }
}

void UnlockFlow::CancelRequest() {
  if (state_ == State::kPending) {
    ResetState(kCancelledText);
  } else if (state_ == State::kWaitingForInput) {
    ResetState(kIdleText);
  }
}

SecretText UnlockFlow::TakePassword() {
  SecretText password = std::move(password_);
  ResetState(kIdleText);
  return password;
}

void UnlockFlow::ResetState(std::wstring status_text) {
  request_task_.reset();
  state_timer_.reset();
  // clear() would keep the buffer, and the password in it.
  password_ = SecretText();
  SetState(State::kIdle, std::move(status_text));
}

void UnlockFlow::HandleResult(const UnlockResult& result) {
  if (result.password.empty()) {
    ResetState(result.message);
    return;
  }
  request_task_.reset();
  state_timer_ = StartTimer(kPasswordLifetimeMs, [this] { ResetState(kIdleText); });
  password_ = result.password;
  SetState(State::kApproved, result.message);
}

void UnlockFlow::SetState(State state, std::wstring status_text) {
  state_ = state;
  status_text_ = std::move(status_text);
  on_change_();
}

}  // namespace unlatch
