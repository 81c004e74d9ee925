// The provider's only concurrency. The host's thread, a single-threaded apartment, owns all state
// and makes every call to the host. Work that can block runs on a worker thread and posts its
// results to the host's thread.
#pragma once

#include <deque>
#include <functional>
#include <memory>
#include <mutex>

#include "common/win32.h"

namespace unlatch {

using Callback = std::function<void()>;

// Runs `work` on a new thread that nobody waits for, and ignores its failure.
void RunDetached(Callback work);

// The state that a BackgroundTask shares with its worker thread.
class TaskContext {
 public:
  // Signaled when the task is destroyed.
  HANDLE GetCancelSignal() const { return cancel_event_.get(); }

  // Runs `callback` on the host's thread, unless the task is destroyed first.
  void PostCallback(Callback callback);

 private:
  friend class BackgroundTask;

  Callback TakeCallback();

  UniqueHandle cancel_event_ = CreateManualResetEvent();
  std::mutex mutex_;
  // A message-only window, or nullptr after the task is destroyed.
  HWND window_ = nullptr;
  std::deque<Callback> callbacks_;
};

// Created and destroyed on the host's thread, also from its own callbacks.
class BackgroundTask {
 public:
  explicit BackgroundTask(std::function<void(TaskContext&)> work);
  BackgroundTask(const BackgroundTask&) = delete;
  BackgroundTask& operator=(const BackgroundTask&) = delete;

  // Cancels the work and discards its callbacks, without waiting.
  ~BackgroundTask();

 private:
  struct WindowDeleter {
    void operator()(HWND window) const { DestroyWindow(window); }
  };

  static LRESULT CALLBACK HandleMessage(HWND window, UINT message, WPARAM wparam, LPARAM lparam);

  std::shared_ptr<TaskContext> context_ = std::make_shared<TaskContext>();
  std::unique_ptr<std::remove_pointer_t<HWND>, WindowDeleter> window_;
};

// Runs `callback` on the host's thread every `interval_ms`.
std::unique_ptr<BackgroundTask> StartTimer(DWORD interval_ms, Callback callback);

}  // namespace unlatch
