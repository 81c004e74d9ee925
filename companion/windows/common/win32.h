// Error handling and resource ownership for Win32 calls.
#pragma once

#include <windows.h>

#include <memory>
#include <system_error>

namespace unlatch {

[[noreturn]] inline void ThrowError(DWORD error_code, const char* operation) {
  throw std::system_error(static_cast<int>(error_code), std::system_category(), operation);
}

// Throws std::system_error with GetLastError() unless `has_succeeded`.
inline void CheckSuccess(bool has_succeeded, const char* operation) {
  if (!has_succeeded) {
    ThrowError(GetLastError(), operation);
  }
}

template <auto FreeResource>
struct Deleter {
  void operator()(void* resource) const { FreeResource(resource); }
};

using UniqueHandle = std::unique_ptr<void, Deleter<CloseHandle>>;

template <typename T>
using LocalPointer = std::unique_ptr<T, Deleter<LocalFree>>;

// Takes ownership of the result of `operation`, or throws if it is either of Win32's two failure
// values.
inline UniqueHandle AdoptHandle(HANDLE handle, const char* operation) {
  CheckSuccess(handle != nullptr && handle != INVALID_HANDLE_VALUE, operation);
  return UniqueHandle(handle);
}

inline UniqueHandle CreateManualResetEvent() {
  return AdoptHandle(CreateEventW(nullptr, TRUE, FALSE, nullptr), "CreateEventW");
}

// Returns false if `timeout_ms` elapses before `handle` is signaled.
inline bool WaitForSignal(HANDLE handle, DWORD timeout_ms) {
  return WaitForSingleObject(handle, timeout_ms) == WAIT_OBJECT_0;
}

// Returns the signaled handle (`first` if both are), or nullptr on timeout.
inline HANDLE WaitForEither(HANDLE first, HANDLE second, DWORD timeout_ms) {
  const HANDLE handles[] = {first, second};
  const DWORD index =
      WaitForMultipleObjects(ARRAYSIZE(handles), handles, FALSE, timeout_ms) - WAIT_OBJECT_0;
  return index < ARRAYSIZE(handles) ? handles[index] : nullptr;
}

}  // namespace unlatch
