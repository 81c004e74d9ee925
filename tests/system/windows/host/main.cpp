// provider-host.exe: stands in for LogonUI and the elevation prompt. It reads one command from each
// line of standard input and answers it with a "result" event. ../support/providerHost.ts is its
// client.

#include <fstream>
#include <iostream>
#include <sstream>
#include <thread>

#include "logon_ui.h"
#include "stand_ins.h"
#include "user_array.h"

namespace unlatch {
namespace {

// `lParam` owns a std::wstring.
constexpr UINT kCommandMessage = kEnumerateMessage + 1;

template <typename T>
T ReadArgument(std::wistream& arguments) {
  T value = {};
  if (!(arguments >> value)) {
    throw std::invalid_argument("a command argument is missing or malformed");
  }
  return value;
}

HRESULT SetUsers(ICredentialProvider& provider, std::wistream& arguments) {
  const UserDescription user = {.sid = ReadArgument<std::wstring>(arguments),
                                .qualified_name = ReadArgument<std::wstring>(arguments),
                                .is_online = ReadArgument<bool>(arguments)};
  const bool has_other_user_tile = ReadArgument<bool>(arguments);
  ComPtr<ICredentialProviderSetUserArray> receiver;
  CheckResult(provider.QueryInterface(IID_PPV_ARGS(receiver.GetAddressOf())),
              "QueryInterface(ICredentialProviderSetUserArray)");
  return receiver->SetUserArray(CreateUserArray(user, has_other_user_tile).Get());
}

// Writes the heaps and stacks of this process to `path`.
void DumpMemory(const std::wstring& path) {
  std::ofstream file(path.c_str(), std::ios::binary);
  MEMORY_BASIC_INFORMATION region = {};
  for (const char* address = nullptr; VirtualQuery(address, &region, sizeof(region));
       address += region.RegionSize) {
    if (region.State == MEM_COMMIT && region.Protect == PAGE_READWRITE) {
      file.write(address, region.RegionSize);
    }
  }
}

HRESULT RunCommand(LogonUi& logon_ui, const std::wstring& line) {
  std::wistringstream arguments(line);
  arguments >> std::boolalpha;
  const auto command = ReadArgument<std::wstring>(arguments);

  if (command == L"setScenario") {
    const auto scenario =
        static_cast<CREDENTIAL_PROVIDER_USAGE_SCENARIO>(ReadArgument<int>(arguments));
    return logon_ui.GetProvider().SetUsageScenario(scenario, ReadArgument<DWORD>(arguments));
  } else if (command == L"setPackage") {
    CREDENTIAL_PROVIDER_CREDENTIAL_SERIALIZATION input = {};
    input.ulAuthenticationPackage = ReadArgument<ULONG>(arguments);
    return logon_ui.GetProvider().SetSerialization(&input);
  } else if (command == L"setUsers") {
    return SetUsers(logon_ui.GetProvider(), arguments);
  } else if (command == L"setUserSignedIn") {
    session_state.is_user_signed_in = ReadArgument<bool>(arguments);
  } else if (command == L"setRemoteSession") {
    session_state.is_remote = ReadArgument<bool>(arguments);
  } else if (command == L"disableAutomaticSignIn") {
    logon_ui.DisableAutomaticSignIn();
  } else if (command == L"showPrompt") {
    logon_ui.ShowPrompt();
  } else if (command == L"closePrompt") {
    return logon_ui.GetProvider().UnAdvise();
  } else if (command == L"enumerateTiles") {
    logon_ui.EnumerateTiles();
  } else if (command == L"selectTile") {
    logon_ui.SelectTile();
  } else if (command == L"deselectTile") {
    return logon_ui.GetTile().SetDeselected();
  } else if (command == L"clickLink") {
    logon_ui.ClickLink();
  } else if (command == L"submitTile") {
    logon_ui.SubmitTile();
  } else if (command == L"reportResult") {
    logon_ui.ReportResult(ReadArgument<ULONG>(arguments));
  } else if (command == L"pressKey") {
    keybd_event(ReadArgument<int>(arguments), 0, 0, 0);
  } else if (command == L"releaseKey") {
    keybd_event(ReadArgument<int>(arguments), 0, KEYEVENTF_KEYUP, 0);
  } else if (command == L"dumpMemory") {
    DumpMemory(ReadArgument<std::wstring>(arguments));
  } else {
    throw std::invalid_argument("unknown command");
  }
  return S_OK;
}

void ForwardCommands(DWORD host_thread_id) {
  for (std::wstring line; std::getline(std::wcin, line);) {
    PostThreadMessageW(host_thread_id, kCommandMessage, 0,
                       reinterpret_cast<LPARAM>(new std::wstring(line)));
  }
  PostThreadMessageW(host_thread_id, WM_QUIT, 0, 0);
}

void RunMessageLoop() {
  LogonUi logon_ui;
  MSG message = {};
  // Creates this thread's message queue before anything is posted to it.
  PeekMessageW(&message, nullptr, 0, 0, PM_NOREMOVE);
  std::thread(ForwardCommands, GetCurrentThreadId()).detach();

  while (GetMessageW(&message, nullptr, 0, 0) > 0) {
    if (message.hwnd != nullptr) {
      DispatchMessageW(&message);
    } else if (message.message == kEnumerateMessage) {
      logon_ui.EnumerateTiles();
    } else if (message.message == kCommandMessage) {
      const std::unique_ptr<std::wstring> line(reinterpret_cast<std::wstring*>(message.lParam));
      PrintEvent("result", {{"hresult", static_cast<ULONG>(RunCommand(logon_ui, *line))}});
    }
  }
}

}  // namespace
}  // namespace unlatch

int main() {
  CoInitializeEx(nullptr, COINIT_APARTMENTTHREADED);
  try {
    unlatch::RunMessageLoop();
  } catch (const std::exception& error) {
    std::cerr << error.what() << std::endl;
    // The command thread is blocked on standard input, which a normal exit would wait for.
    TerminateProcess(GetCurrentProcess(), EXIT_FAILURE);
  }
  CoUninitialize();
  return EXIT_SUCCESS;
}
