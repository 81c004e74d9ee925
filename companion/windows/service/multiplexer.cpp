#include "service/multiplexer.h"

#include "service/access_control.h"

namespace unlatch {
namespace {

constexpr size_t kChunkSize = 4096;
constexpr DWORD kFirstChunkTimeoutMs = 5000;
// Bounds the time for which a client that does not read delays the others.
constexpr DWORD kWriteTimeoutMs = 1000;

bool HasFinished(const std::future<void>& thread) {
  return thread.wait_for(std::chrono::seconds(0)) == std::future_status::ready;
}

}  // namespace

Multiplexer::~Multiplexer() {
  const std::lock_guard lock(clients_mutex_);
  for (const auto& [connection_id, client] : clients_) {
    SetEvent(client->close_event.get());
  }
}

void Multiplexer::AddClient(Pipe pipe) {
  client_threads_.remove_if(HasFinished);
  const uint32_t connection_id = next_connection_id_++;
  const std::lock_guard lock(clients_mutex_);
  clients_[connection_id] = std::make_shared<Client>(std::move(pipe));
  client_threads_.push_back(
      std::async(std::launch::async, &Multiplexer::ServeClient, this, connection_id));
}

void Multiplexer::ForwardDaemonFrame() {
  const SecretBytes payload =
      ReadFrame([this](size_t max_size) { return daemon_.ReadOutput(max_size); });
  const ServiceFrame frame = ParseServiceFrame(GetView(payload));
  const std::shared_ptr<Client> client = FindClient(frame.connection_id);
  if (!client) {
    return;
  }
  const HANDLE close_event = client->close_event.get();
  if (frame.type == FrameType::kClose) {
    SetEvent(close_event);
    return;
  }
  try {
    client->pipe.WriteBytes(frame.data, kWriteTimeoutMs, close_event);
  } catch (const std::system_error&) {
    SetEvent(close_event);
  }
}

void Multiplexer::SendToDaemon(const ServiceFrame& frame) {
  daemon_.WriteInput(GetView(EncodeServiceFrame(frame)));
}

void Multiplexer::ServeClient(uint32_t connection_id) {
  try {
    ForwardClientBytes(connection_id, *FindClient(connection_id));
  } catch (const std::exception&) {
    // Every connection ends with a failed or cancelled read. Closing the handle, unlike
    // DisconnectNamedPipe, keeps unread responses readable.
    RemoveClient(connection_id);
    SendToDaemon({FrameType::kClose, connection_id});
  }
}

void Multiplexer::ForwardClientBytes(uint32_t connection_id, Client& client) {
  const HANDLE close_event = client.close_event.get();
  // A chunk can contain a password, so none is kept during the next read.
  {
    const SecretBytes first_chunk =
        client.pipe.ReadChunk(kChunkSize, kFirstChunkTimeoutMs, close_event);
    SendToDaemon({FrameType::kOpen, connection_id, GetClientRole(client.pipe)});
    SendToDaemon({FrameType::kData, connection_id, GetView(first_chunk)});
  }
  while (true) {
    const SecretBytes chunk = client.pipe.ReadChunk(kChunkSize, INFINITE, close_event);
    SendToDaemon({FrameType::kData, connection_id, GetView(chunk)});
  }
}

std::shared_ptr<Multiplexer::Client> Multiplexer::FindClient(uint32_t connection_id) {
  const std::lock_guard lock(clients_mutex_);
  const auto entry = clients_.find(connection_id);
  return entry == clients_.end() ? nullptr : entry->second;
}

void Multiplexer::RemoveClient(uint32_t connection_id) {
  const std::lock_guard lock(clients_mutex_);
  clients_.erase(connection_id);
}

}  // namespace unlatch
