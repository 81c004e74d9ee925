#pragma once

#include <filesystem>
#include <mutex>
#include <string>
#include <string_view>

#include "common/secret.h"
#include "common/win32.h"

namespace unlatch {

struct DaemonOptions {
  // Contains node.exe and unlatch.js.
  std::filesystem::path install_directory;
  // Appended to "unlatch daemon", for example "--port 47821".
  std::wstring arguments;
  // An inheritable handle for the daemon's standard error.
  HANDLE error_output;
};

// One run of the daemon. It belongs to a job object that ends it and its children when this object
// is destroyed or the service crashes.
class DaemonProcess {
 public:
  explicit DaemonProcess(const DaemonOptions& options);

  // Signaled once the daemon has exited.
  HANDLE GetExitSignal() const { return process_.get(); }
  DWORD GetExitCode() const;

  // Both block, and throw once the daemon has exited. Any thread may write.
  SecretBytes ReadOutput(size_t max_size);
  void WriteInput(std::string_view bytes);

  // Closes standard input, which asks the daemon to shut down, and calls TerminateJob after it
  // exits or after `timeout_ms`.
  void StopProcess(DWORD timeout_ms);
  void TerminateJob();

 private:
  UniqueHandle job_;
  UniqueHandle process_;
  UniqueHandle output_;
  std::mutex input_mutex_;
  UniqueHandle input_;
};

}  // namespace unlatch
