#pragma once

#include "common/pipe.h"

namespace unlatch {

// Owns kPipeName. It always holds an instance, so the name is never free.
class PipeListener {
 public:
  // Throws if another process has created the pipe.
  PipeListener();

  // Blocks until a client connects. Throws once `cancel_signal` is signaled.
  Pipe AcceptClient(HANDLE cancel_signal);

 private:
  Pipe listening_instance_;
};

}  // namespace unlatch
