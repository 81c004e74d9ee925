// Keyboard and pointer state. The host does not forward input to a provider, so it is polled on the
// host's thread, which is attached to the input desktop.
#pragma once

#include "provider/background_task.h"

namespace unlatch {

// `earliest_time_ms` is a value of GetTickCount64.
bool HasInputSince(ULONGLONG earliest_time_ms);

// Calls `on_input` repeatedly once HasInputSince(`earliest_time_ms`).
std::unique_ptr<BackgroundTask> WatchForInput(ULONGLONG earliest_time_ms, Callback on_input);

// Calls `on_press` when Ctrl+Alt goes down. Keys that are already down, as after Ctrl+Alt+Delete,
// do not count.
std::unique_ptr<BackgroundTask> WatchCancelHotkey(Callback on_press);

}  // namespace unlatch
