#include "provider/daemon_client.h"

#include "common/text.h"
#include "provider/daemon_connection.h"

namespace unlatch {

std::vector<std::wstring> ListPairedUsers(HANDLE cancel_signal) {
  DaemonConnection connection({{"type", "listUsers"}}, cancel_signal);
  std::vector<std::wstring> users;
  DaemonResponse response = connection.ReadResponse();
  while (response.HasType("user")) {
    users.push_back(DecodeUtf8(response.GetField("user")));
    response = connection.ReadResponse();
  }
  return users;
}

UnlockResult RequestUnlock(const std::wstring& user, std::string_view kind,
                           const TextListener& on_pending, HANDLE cancel_signal) {
  DaemonConnection connection(
      {{"type", "authenticate"}, {"kind", kind}, {"user", EncodeUtf8(user)}}, cancel_signal);
  DaemonResponse response = connection.ReadResponse();
  if (response.HasType("pending")) {
    on_pending(DecodeUtf8(response.GetField("message")));
    const DWORD timeout_ms = std::stoul(std::string(response.GetField("timeoutMs")));
    response = connection.ReadResponse(timeout_ms + DaemonConnection::kResponseTimeoutMs);
  }

  UnlockResult result = {.message = DecodeUtf8(response.GetField("message"))};
  if (response.GetField("outcome") == "approved") {
    result.password = DecodeSecretUtf8(response.GetField("password"));
  }
  return result;
}

void WatchUnlockNow(const TextListener& on_unlock_now, HANDLE cancel_signal) {
  DaemonConnection connection({{"type", "watchUnlockNow"}}, cancel_signal);
  while (true) {
    const DaemonResponse response = connection.ReadResponse(INFINITE);
    if (response.HasType("unlockNow")) {
      on_unlock_now(DecodeUtf8(response.GetField("user")));
    }
  }
}

void ReportRejectedPassword(const std::wstring& user) {
  const UniqueHandle never_signaled = CreateManualResetEvent();
  DaemonConnection connection({{"type", "passwordRejected"}, {"user", EncodeUtf8(user)}},
                              never_signaled.get());
  // Disconnecting before the response would cancel the operation.
  connection.ReadResponse();
}

}  // namespace unlatch
