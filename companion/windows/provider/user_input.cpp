#include "provider/user_input.h"

#include <utility>

namespace unlatch {
namespace {

constexpr DWORD kInputPollIntervalMs = 200;
constexpr DWORD kHotkeyPollIntervalMs = 20;

bool IsKeyDown(int virtual_key) { return GetAsyncKeyState(virtual_key) < 0; }

bool IsCancelHotkeyDown() { return IsKeyDown(VK_CONTROL) && IsKeyDown(VK_MENU); }

}  // namespace

bool HasInputSince(ULONGLONG earliest_time_ms) {
  LASTINPUTINFO last_input = {.cbSize = sizeof(last_input), .dwTime = 0};
  CheckSuccess(GetLastInputInfo(&last_input), "GetLastInputInfo");
  // `dwTime` has 32 bits; the unsigned difference is correct after it wraps.
  const ULONGLONG now_ms = GetTickCount64();
  const DWORD idle_time_ms = static_cast<DWORD>(now_ms) - last_input.dwTime;
  return now_ms >= earliest_time_ms + idle_time_ms;
}

std::unique_ptr<BackgroundTask> WatchForInput(ULONGLONG earliest_time_ms, Callback on_input) {
  return StartTimer(kInputPollIntervalMs, [=] {
    if (HasInputSince(earliest_time_ms)) {
      on_input();
    }
  });
}

std::unique_ptr<BackgroundTask> WatchCancelHotkey(Callback on_press) {
  // Shared, because the timer posts a copy of its callback each time.
  const auto is_down = std::make_shared<bool>(IsCancelHotkeyDown());
  return StartTimer(kHotkeyPollIntervalMs, [=] {
    const bool was_down = std::exchange(*is_down, IsCancelHotkeyDown());
    if (*is_down && !was_down) {
      on_press();
    }
  });
}

}  // namespace unlatch
