#pragma once

#include <future>
#include <list>
#include <map>
#include <memory>
#include <mutex>

#include "common/pipe.h"
#include "service/daemon_process.h"
#include "service/service_frame.h"

namespace unlatch {

// Carries every pipe client over the standard streams of one daemon process, without interpreting
// the clients' bytes.
class Multiplexer {
 public:
  explicit Multiplexer(DaemonProcess& daemon) : daemon_(daemon) {}

  // Disconnects the clients and waits for their threads.
  ~Multiplexer();

  // Starts a thread that forwards from `pipe`. Calls must not overlap.
  void AddClient(Pipe pipe);

  // Blocks until the daemon writes a frame, and applies it to its client.
  void ForwardDaemonFrame();

  void SendToDaemon(const ServiceFrame& frame);

 private:
  struct Client {
    Pipe pipe;
    UniqueHandle close_event = CreateManualResetEvent();
  };

  void ServeClient(uint32_t connection_id);
  [[noreturn]] void ForwardClientBytes(uint32_t connection_id, Client& client);
  std::shared_ptr<Client> FindClient(uint32_t connection_id);
  void RemoveClient(uint32_t connection_id);

  DaemonProcess& daemon_;
  uint32_t next_connection_id_ = 1;
  std::mutex clients_mutex_;
  std::map<uint32_t, std::shared_ptr<Client>> clients_;
  // The last member, so that its destructor joins the threads first.
  std::list<std::future<void>> client_threads_;
};

}  // namespace unlatch
