#include "provider/background_task.h"

#include <thread>

#include "provider/com.h"
#include "provider/module.h"

namespace unlatch {
namespace {

// Has no parameters, so a forged message cannot supply a pointer.
constexpr UINT kRunCallbackMessage = WM_APP;

HWND CreateMessageWindow(WNDPROC procedure) {
  WNDCLASSW window_class = {};
  window_class.lpfnWndProc = procedure;
  window_class.hInstance = GetPinnedModule();
  window_class.lpszClassName = L"UnlatchBackgroundTask";
  CheckSuccess(RegisterClassW(&window_class) || GetLastError() == ERROR_CLASS_ALREADY_EXISTS,
               "RegisterClassW");
  const HWND window = CreateWindowExW(0, window_class.lpszClassName, nullptr, 0, 0, 0, 0, 0,
                                      HWND_MESSAGE, nullptr, window_class.hInstance, nullptr);
  CheckSuccess(window != nullptr, "CreateWindowExW");
  return window;
}

}  // namespace

void RunDetached(Callback work) {
  GetPinnedModule();
  std::thread([work] { CatchExceptions(work); }).detach();
}

void TaskContext::PostCallback(Callback callback) {
  const std::lock_guard lock(mutex_);
  if (window_ != nullptr) {
    callbacks_.push_back(std::move(callback));
    PostMessageW(window_, kRunCallbackMessage, 0, 0);
  }
}

Callback TaskContext::TakeCallback() {
  const std::lock_guard lock(mutex_);
  if (callbacks_.empty()) {
    return nullptr;
  }
  Callback callback = std::move(callbacks_.front());
  callbacks_.pop_front();
  return callback;
}

BackgroundTask::BackgroundTask(std::function<void(TaskContext&)> work)
    : window_(CreateMessageWindow(HandleMessage)) {
  SetWindowLongPtrW(window_.get(), GWLP_USERDATA, reinterpret_cast<LONG_PTR>(context_.get()));
  context_->window_ = window_.get();
  RunDetached([work, context = context_] { work(*context); });
}

BackgroundTask::~BackgroundTask() {
  const std::lock_guard lock(context_->mutex_);
  context_->window_ = nullptr;
  context_->callbacks_.clear();
  SetEvent(context_->GetCancelSignal());
}

LRESULT CALLBACK BackgroundTask::HandleMessage(HWND window, UINT message, WPARAM wparam,
                                               LPARAM lparam) {
  if (message != kRunCallbackMessage) {
    return DefWindowProcW(window, message, wparam, lparam);
  }
  auto* context = reinterpret_cast<TaskContext*>(GetWindowLongPtrW(window, GWLP_USERDATA));
  if (const Callback callback = context->TakeCallback()) {
    CatchExceptions(callback);
  }
  return 0;
}

std::unique_ptr<BackgroundTask> StartTimer(DWORD interval_ms, Callback callback) {
  return std::make_unique<BackgroundTask>([=](TaskContext& context) {
    while (!WaitForSignal(context.GetCancelSignal(), interval_ms)) {
      context.PostCallback(callback);
    }
  });
}

}  // namespace unlatch
