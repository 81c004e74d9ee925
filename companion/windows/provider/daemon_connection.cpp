#include "provider/daemon_connection.h"

#include <ranges>
#include <stdexcept>
#include <string>

#include "common/account.h"
#include "common/framing.h"

namespace unlatch {
namespace {

constexpr char kFieldTerminator = '\0';
constexpr DWORD kBusyRetryDelayMs = 5;

// The pipe is busy for a moment after each connection. This polls, because WaitNamedPipeW cannot be
// cancelled.
Pipe ConnectToService(HANDLE cancel_signal) {
  // The server may learn who this client is, but not act as it.
  constexpr DWORD kFlags = FILE_FLAG_OVERLAPPED | SECURITY_SQOS_PRESENT | SECURITY_IDENTIFICATION;
  const ULONGLONG deadline_ms = GetTickCount64() + DaemonConnection::kResponseTimeoutMs;
  do {
    const HANDLE handle = CreateFileW(kPipeName, GENERIC_READ | GENERIC_WRITE, 0, nullptr,
                                      OPEN_EXISTING, kFlags, nullptr);
    if (handle != INVALID_HANDLE_VALUE || GetLastError() != ERROR_PIPE_BUSY) {
      return Pipe(AdoptHandle(handle, "CreateFileW(pipe)"));
    }
  } while (GetTickCount64() < deadline_ms && !WaitForSignal(cancel_signal, kBusyRetryDelayMs));
  ThrowError(ERROR_PIPE_BUSY, "CreateFileW(pipe)");
}

// LogonUI and the elevation prompt run as SYSTEM, so there the server must be SYSTEM. In an
// application's credential dialog the real service fails this check, and the provider shows no
// tile.
void VerifyServerAccount(const Pipe& pipe) {
  ULONG process_id = 0;
  CheckSuccess(GetNamedPipeServerProcessId(pipe.GetHandle(), &process_id),
               "GetNamedPipeServerProcessId");
  const UniqueHandle server =
      AdoptHandle(OpenProcess(PROCESS_QUERY_LIMITED_INFORMATION, FALSE, process_id),
                  "OpenProcess(pipe server)");
  if (GetProcessSid(server.get()) != GetProcessSid(GetCurrentProcess())) {
    throw std::runtime_error("the pipe server runs as another account");
  }
}

std::string EncodeFields(std::initializer_list<RequestField> fields) {
  std::string payload;
  for (const RequestField& field : fields) {
    payload.append(field.name).append("=").append(field.value);
    payload.push_back(kFieldTerminator);
  }
  return payload;
}

}  // namespace

std::string_view DaemonResponse::GetField(std::string_view name) const {
  const std::string prefix = std::string(name) + '=';
  for (const auto range : std::views::split(payload_, kFieldTerminator)) {
    const std::string_view field(range.begin(), range.end());
    if (field.starts_with(prefix)) {
      return field.substr(prefix.size());
    }
  }
  return {};
}

DaemonConnection::DaemonConnection(std::initializer_list<RequestField> request,
                                   HANDLE cancel_signal)
    : cancel_signal_(cancel_signal), pipe_(ConnectToService(cancel_signal)) {
  VerifyServerAccount(pipe_);
  pipe_.WriteBytes(GetView(EncodeFrame(EncodeFields(request))), kResponseTimeoutMs, cancel_signal_);
}

DaemonResponse DaemonConnection::ReadResponse(DWORD timeout_ms) {
  DaemonResponse response(ReadFrame(
      [&](size_t max_size) { return pipe_.ReadChunk(max_size, timeout_ms, cancel_signal_); }));
  if (response.HasType("error")) {
    throw std::runtime_error("daemon error " + std::string(response.GetField("code")));
  }
  return response;
}

}  // namespace unlatch
