#include "common/pipe.h"

namespace unlatch {

void Pipe::WaitForClient(HANDLE cancel_signal) {
  try {
    RunOperation("ConnectNamedPipe", INFINITE, cancel_signal,
                 [&](OVERLAPPED* overlapped) { return ConnectNamedPipe(GetHandle(), overlapped); });
  } catch (const std::system_error& error) {
    // Both codes mean that a client connected before the call. With ERROR_NO_DATA it has also
    // disconnected, which a read will report.
    const DWORD error_code = error.code().value();
    if (error_code != ERROR_PIPE_CONNECTED && error_code != ERROR_NO_DATA) {
      throw;
    }
  }
}

SecretBytes Pipe::ReadChunk(size_t max_size, DWORD timeout_ms, HANDLE cancel_signal) {
  SecretBytes chunk(max_size);
  const DWORD read_size =
      RunOperation("ReadFile", timeout_ms, cancel_signal, [&](OVERLAPPED* overlapped) {
        return ReadFile(GetHandle(), chunk.data(), chunk.size(), nullptr, overlapped);
      });
  chunk.resize(read_size);
  return chunk;
}

void Pipe::WriteBytes(std::string_view bytes, DWORD timeout_ms, HANDLE cancel_signal) {
  RunOperation("WriteFile", timeout_ms, cancel_signal, [&](OVERLAPPED* overlapped) {
    return WriteFile(GetHandle(), bytes.data(), bytes.size(), nullptr, overlapped);
  });
}

DWORD Pipe::RunOperation(const char* name, DWORD timeout_ms, HANDLE cancel_signal,
                         const std::function<BOOL(OVERLAPPED*)>& start_operation) {
  if (WaitForSignal(cancel_signal, 0)) {
    ThrowError(ERROR_OPERATION_ABORTED, name);
  }
  const UniqueHandle completion_event = CreateManualResetEvent();
  OVERLAPPED overlapped = {};
  overlapped.hEvent = completion_event.get();

  if (!start_operation(&overlapped)) {
    CheckSuccess(GetLastError() == ERROR_IO_PENDING, name);
    if (WaitForEither(overlapped.hEvent, cancel_signal, timeout_ms) != overlapped.hEvent) {
      CancelIoEx(GetHandle(), &overlapped);
    }
  }
  // The kernel uses `overlapped` until even a cancelled operation completes.
  DWORD transferred_size = 0;
  CheckSuccess(GetOverlappedResult(GetHandle(), &overlapped, &transferred_size, TRUE), name);
  return transferred_size;
}

}  // namespace unlatch
