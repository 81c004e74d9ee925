// One connection to the daemon, in the format of docs/local-socket.md.
#pragma once

#include <initializer_list>
#include <string_view>

#include "common/pipe.h"

namespace unlatch {

struct RequestField {
  std::string_view name;
  std::string_view value;
};

class DaemonResponse {
 public:
  explicit DaemonResponse(SecretBytes payload) : payload_(std::move(payload)) {}

  // Returns a view into this response, which is empty if `name` is absent.
  std::string_view GetField(std::string_view name) const;

  bool HasType(std::string_view type) const { return GetField("type") == type; }

 private:
  SecretBytes payload_;
};

// Every method blocks, and throws on a failure or once `cancel_signal` is signaled. Destroying the
// connection cancels its operation in the daemon.
class DaemonConnection {
 public:
  // For a response that the daemon sends without waiting for a phone.
  static constexpr DWORD kResponseTimeoutMs = 5000;

  // Connects, verifies the server and sends `request`.
  DaemonConnection(std::initializer_list<RequestField> request, HANDLE cancel_signal);

  // Also throws for an `error` response.
  DaemonResponse ReadResponse(DWORD timeout_ms = kResponseTimeoutMs);

 private:
  HANDLE cancel_signal_;
  Pipe pipe_;
};

}  // namespace unlatch
