// unlatch-service.exe: runs the daemon as a Windows service and owns its named pipe, because Node
// implements neither the service control protocol nor pipe access control. Its arguments are passed
// on to "unlatch daemon".

#include <windows.h>

#include <shlwapi.h>

#include <cstdio>
#include <filesystem>

#include "service/access_control.h"
#include "service/supervisor.h"

namespace unlatch {
namespace {

constexpr DWORD kPendingStateWaitHintMs = 10000;

wchar_t service_name[] = L"Unlatch";
SERVICE_STATUS_HANDLE status_handle = nullptr;
const UniqueHandle stop_event = CreateManualResetEvent();
const UniqueHandle suspend_event = CreateManualResetEvent();

void ReportState(DWORD state, DWORD error_code = NO_ERROR) {
  SERVICE_STATUS status = {};
  status.dwServiceType = SERVICE_WIN32_OWN_PROCESS;
  status.dwCurrentState = state;
  status.dwWin32ExitCode = error_code;
  if (state == SERVICE_RUNNING) {
    status.dwControlsAccepted =
        SERVICE_ACCEPT_STOP | SERVICE_ACCEPT_SHUTDOWN | SERVICE_ACCEPT_POWEREVENT;
  } else if (state == SERVICE_STOP_PENDING) {
    status.dwWaitHint = kPendingStateWaitHintMs;
  }
  SetServiceStatus(status_handle, &status);
}

DWORD WINAPI HandleControl(DWORD control, DWORD event_type, void*, void*) {
  switch (control) {
    case SERVICE_CONTROL_STOP:
    case SERVICE_CONTROL_SHUTDOWN:
      ReportState(SERVICE_STOP_PENDING);
      SetEvent(stop_event.get());
      return NO_ERROR;
    case SERVICE_CONTROL_POWEREVENT:
      if (event_type == PBT_APMSUSPEND) {
        SetEvent(suspend_event.get());
      }
      return NO_ERROR;
    case SERVICE_CONTROL_INTERROGATE:
      return NO_ERROR;
    default:
      return ERROR_CALL_NOT_IMPLEMENTED;
  }
}

std::filesystem::path GetInstallDirectory() {
  wchar_t executable_path[MAX_PATH];
  const DWORD length = GetModuleFileNameW(nullptr, executable_path, MAX_PATH);
  CheckSuccess(length > 0 && length < MAX_PATH, "GetModuleFileNameW");
  return std::filesystem::path(executable_path).parent_path();
}

// The daemon's mDNS library runs system programs by name, and the machine's PATH can contain
// directories that users may write to.
void RestrictSearchPath() {
  wchar_t system_directory[MAX_PATH];
  CheckSuccess(GetSystemDirectoryW(system_directory, MAX_PATH) > 0, "GetSystemDirectoryW");
  CheckSuccess(SetEnvironmentVariableW(L"PATH", system_directory), "SetEnvironmentVariableW(PATH)");
}

void RunService() {
  RestrictSearchPath();
  const std::filesystem::path install_directory = GetInstallDirectory();
  // Not under ProgramData, where any user could create the directory first, remain its owner and
  // put a state file in it.
  const std::filesystem::path state_directory = install_directory / L"state";
  PrepareStateDirectory(state_directory);
  PipeListener listener;
  const ServiceLog log(state_directory / L"service.log");

  ReportState(SERVICE_RUNNING);
  SuperviseDaemon({
      .daemon = {.install_directory = install_directory,
                 .arguments = PathGetArgsW(GetCommandLineW()),
                 .error_output = log.GetHandle()},
      .listener = listener,
      .log = log,
      .stop_event = stop_event.get(),
      .suspend_event = suspend_event.get(),
  });
}

void WINAPI ServiceMain(DWORD, wchar_t**) {
  status_handle = RegisterServiceCtrlHandlerExW(service_name, HandleControl, nullptr);
  // The service manager records a nonzero error code in the System event log.
  try {
    RunService();
    ReportState(SERVICE_STOPPED);
  } catch (const std::system_error& error) {
    ReportState(SERVICE_STOPPED, error.code().value());
  }
}

}  // namespace
}  // namespace unlatch

int wmain() {
  const SERVICE_TABLE_ENTRYW services[] = {{unlatch::service_name, unlatch::ServiceMain}, {}};
  if (!StartServiceCtrlDispatcherW(services)) {
    std::fputs("This program is a Windows service. Run \"Start-Service Unlatch\".\n", stderr);
    return EXIT_FAILURE;
  }
  return EXIT_SUCCESS;
}
