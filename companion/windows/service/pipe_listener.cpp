#include "service/pipe_listener.h"

#include <utility>

#include "service/access_control.h"

namespace unlatch {
namespace {

constexpr DWORD kBufferSize = 64 * 1024;

Pipe CreatePipeInstance(DWORD open_flags) {
  const LocalPointer<void> descriptor = CreatePipeSecurityDescriptor();
  SECURITY_ATTRIBUTES attributes = {sizeof(attributes), descriptor.get(),
                                    /*bInheritHandle=*/FALSE};
  const HANDLE handle =
      CreateNamedPipeW(kPipeName, PIPE_ACCESS_DUPLEX | FILE_FLAG_OVERLAPPED | open_flags,
                       PIPE_TYPE_BYTE | PIPE_REJECT_REMOTE_CLIENTS, PIPE_UNLIMITED_INSTANCES,
                       kBufferSize, kBufferSize, 0, &attributes);
  return Pipe(AdoptHandle(handle, "CreateNamedPipeW"));
}

}  // namespace

PipeListener::PipeListener()
    : listening_instance_(CreatePipeInstance(FILE_FLAG_FIRST_PIPE_INSTANCE)) {}

Pipe PipeListener::AcceptClient(HANDLE cancel_signal) {
  listening_instance_.WaitForClient(cancel_signal);
  return std::exchange(listening_instance_, CreatePipeInstance(0));
}

}  // namespace unlatch
