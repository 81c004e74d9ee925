#include "service/daemon_process.h"

#include <thread>

namespace unlatch {
namespace {

struct AnonymousPipe {
  UniqueHandle read_end;
  UniqueHandle write_end;
};

AnonymousPipe CreateAnonymousPipe() {
  HANDLE read_end = nullptr;
  HANDLE write_end = nullptr;
  CheckSuccess(CreatePipe(&read_end, &write_end, nullptr, 0), "CreatePipe");
  return {UniqueHandle(read_end), UniqueHandle(write_end)};
}

HANDLE AllowInheritance(const UniqueHandle& handle) {
  CheckSuccess(SetHandleInformation(handle.get(), HANDLE_FLAG_INHERIT, HANDLE_FLAG_INHERIT),
               "SetHandleInformation");
  return handle.get();
}

UniqueHandle CreateKillOnCloseJob() {
  UniqueHandle job = AdoptHandle(CreateJobObjectW(nullptr, nullptr), "CreateJobObjectW");
  JOBOBJECT_EXTENDED_LIMIT_INFORMATION limits = {};
  limits.BasicLimitInformation.LimitFlags = JOB_OBJECT_LIMIT_KILL_ON_JOB_CLOSE;
  CheckSuccess(SetInformationJobObject(job.get(), JobObjectExtendedLimitInformation, &limits,
                                       sizeof(limits)),
               "SetInformationJobObject");
  return job;
}

}  // namespace

DaemonProcess::DaemonProcess(const DaemonOptions& options) : job_(CreateKillOnCloseJob()) {
  AnonymousPipe input_pipe = CreateAnonymousPipe();
  AnonymousPipe output_pipe = CreateAnonymousPipe();
  input_ = std::move(input_pipe.write_end);
  output_ = std::move(output_pipe.read_end);

  STARTUPINFOW startup = {};
  startup.cb = sizeof(startup);
  startup.dwFlags = STARTF_USESTDHANDLES;
  startup.hStdInput = AllowInheritance(input_pipe.read_end);
  startup.hStdOutput = AllowInheritance(output_pipe.write_end);
  startup.hStdError = options.error_output;

  // An absolute path, because a search of PATH could run a user's program.
  const std::filesystem::path node_path = options.install_directory / L"node.exe";
  // Without the flag, V8's young generation grows and does not shrink while the daemon is idle.
  std::wstring command_line =
      L"node.exe --max-semi-space-size=1 unlatch.js daemon " + options.arguments;
  PROCESS_INFORMATION process = {};
  CheckSuccess(CreateProcessW(node_path.c_str(), command_line.data(), nullptr, nullptr,
                              /*bInheritHandles=*/TRUE, CREATE_SUSPENDED | DETACHED_PROCESS,
                              nullptr, options.install_directory.c_str(), &startup, &process),
               "CreateProcessW(node.exe)");
  process_.reset(process.hProcess);
  const UniqueHandle main_thread(process.hThread);

  if (!AssignProcessToJobObject(job_.get(), process_.get())) {
    const DWORD error_code = GetLastError();
    TerminateProcess(process_.get(), error_code);
    ThrowError(error_code, "AssignProcessToJobObject");
  }
  ResumeThread(main_thread.get());
}

DWORD DaemonProcess::GetExitCode() const {
  DWORD exit_code = 0;
  CheckSuccess(GetExitCodeProcess(process_.get(), &exit_code), "GetExitCodeProcess");
  return exit_code;
}

SecretBytes DaemonProcess::ReadOutput(size_t max_size) {
  SecretBytes chunk(max_size);
  DWORD read_size = 0;
  CheckSuccess(ReadFile(output_.get(), chunk.data(), chunk.size(), &read_size, nullptr),
               "ReadFile(daemon output)");
  chunk.resize(read_size);
  return chunk;
}

void DaemonProcess::WriteInput(std::string_view bytes) {
  const std::lock_guard lock(input_mutex_);
  DWORD written_size = 0;
  CheckSuccess(WriteFile(input_.get(), bytes.data(), bytes.size(), &written_size, nullptr),
               "WriteFile(daemon input)");
}

void DaemonProcess::StopProcess(DWORD timeout_ms) {
  // A write to a hung daemon holds `input_mutex_` until TerminateJob, so this thread must not wait
  // for the mutex.
  const std::jthread closing_thread([this] {
    const std::lock_guard lock(input_mutex_);
    input_.reset();
  });
  WaitForSignal(GetExitSignal(), timeout_ms);
  TerminateJob();
}

void DaemonProcess::TerminateJob() { TerminateJobObject(job_.get(), ERROR_PROCESS_ABORTED); }

}  // namespace unlatch
