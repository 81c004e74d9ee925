#pragma once

#include <filesystem>
#include <string>

#include "common/win32.h"

namespace unlatch {

// The daemon's standard error and the service's own errors since the service started. It explains a
// daemon that fails before it opens its own log.
class ServiceLog {
 public:
  explicit ServiceLog(const std::filesystem::path& path) {
    SECURITY_ATTRIBUTES attributes = {sizeof(attributes), nullptr,
                                      /*bInheritHandle=*/TRUE};
    file_ = AdoptHandle(CreateFileW(path.c_str(), GENERIC_WRITE, FILE_SHARE_READ | FILE_SHARE_WRITE,
                                    &attributes, CREATE_ALWAYS, FILE_ATTRIBUTE_NORMAL, nullptr),
                        "CreateFileW(service log)");
  }

  HANDLE GetHandle() const { return file_.get(); }

  // Ignores a failed write: a full disk must not stop the service.
  void WriteLine(const std::string& message) const {
    const std::string line = message + '\n';
    DWORD written_size = 0;
    WriteFile(GetHandle(), line.data(), line.size(), &written_size, nullptr);
  }

 private:
  UniqueHandle file_;
};

}  // namespace unlatch
