#pragma once

#include <functional>
#include <string_view>

#include "common/secret.h"
#include "common/win32.h"

namespace unlatch {

// Only administrators and SYSTEM can create a pipe under this prefix, so no other process can take
// the name while the service is stopped. companion/src/platform/windows/pipeClient.ts has the same
// name.
inline constexpr wchar_t kPipeName[] = LR"(\\.\pipe\ProtectedPrefix\Administrators\Unlatch)";

// One end of a named pipe. Each operation blocks, and throws std::system_error on a disconnect,
// after `timeout_ms`, or once `cancel_signal` is signaled. One thread may read while another
// writes.
class Pipe {
 public:
  // `handle` must have been opened with FILE_FLAG_OVERLAPPED.
  explicit Pipe(UniqueHandle handle) : handle_(std::move(handle)) {}

  HANDLE GetHandle() const { return handle_.get(); }

  void WaitForClient(HANDLE cancel_signal);
  SecretBytes ReadChunk(size_t max_size, DWORD timeout_ms, HANDLE cancel_signal);
  void WriteBytes(std::string_view bytes, DWORD timeout_ms, HANDLE cancel_signal);

 private:
  // Returns the number of bytes transferred.
  DWORD RunOperation(const char* name, DWORD timeout_ms, HANDLE cancel_signal,
                     const std::function<BOOL(OVERLAPPED*)>& start_operation);

  UniqueHandle handle_;
};

}  // namespace unlatch
