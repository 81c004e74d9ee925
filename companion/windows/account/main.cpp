// unlatch-account.exe: the account functions that Node lacks. Its caller is
// companion/src/platform/windows/accountApi.ts.
//
//   current             prints the caller's "DOMAIN\name"
//   find NAME           prints the "DOMAIN\name" of NAME, or nothing
//   list                prints a line for each local account: its name and, if
//                       it is linked, a tab and "MicrosoftAccount\address"
//   log-on DOMAIN NAME  reads a password from standard input and prints the
//                       Win32 error code of LogonUserW, 0 for success
//
// Input and output are UTF-8.

#include <windows.h>

#include <fcntl.h>
#include <io.h>
#include <lm.h>

#include <cstdio>
#include <span>
#include <string>
#include <vector>

#include "common/account.h"
#include "common/text.h"
#include "common/win32.h"

namespace unlatch {
namespace {

using NetApiBuffer = std::unique_ptr<BYTE, Deleter<NetApiBufferFree>>;

void PrintLine(const std::wstring& line) { std::puts(EncodeUtf8(line).c_str()); }

std::optional<std::wstring> FindOnlineIdentity(const wchar_t* name) {
  BYTE* buffer = nullptr;
  if (NetUserGetInfo(nullptr, name, 24, &buffer) != NERR_Success) {
    return std::nullopt;
  }
  const NetApiBuffer buffer_owner(buffer);
  const auto* user = reinterpret_cast<USER_INFO_24*>(buffer);
  if (user == nullptr || !user->usri24_internet_identity) {
    return std::nullopt;
  }
  return std::wstring(user->usri24_internet_provider_name) + L'\\' +
         user->usri24_internet_principal_name;
}

void PrintLocalAccounts() {
  BYTE* buffer = nullptr;
  DWORD user_count = 0;
  DWORD total_count = 0;
  const NET_API_STATUS status =
      NetUserEnum(nullptr, 0, FILTER_NORMAL_ACCOUNT, &buffer, MAX_PREFERRED_LENGTH, &user_count,
                  &total_count, nullptr);
  const NetApiBuffer buffer_owner(buffer);
  if (status != NERR_Success) {
    ThrowError(status, "NetUserEnum");
  }
  const std::span users(reinterpret_cast<USER_INFO_0*>(buffer), user_count);
  for (const USER_INFO_0& user : users) {
    std::wstring line = user.usri0_name;
    if (const auto online_identity = FindOnlineIdentity(user.usri0_name)) {
      line += L'\t' + *online_identity;
    }
    PrintLine(line);
  }
}

SecretText ReadPassword() {
  SecretBytes bytes;
  for (int byte = std::getchar(); byte != EOF; byte = std::getchar()) {
    bytes.push_back(static_cast<char>(byte));
  }
  return DecodeSecretUtf8(GetView(bytes));
}

DWORD AttemptLogon(const std::wstring& domain, const std::wstring& name, SecretText password) {
  password.push_back(L'\0');
  HANDLE token = nullptr;
  // The sign-in screen's logon type, which also accepts cached domain credentials while the domain
  // controller is unreachable.
  if (!LogonUserW(name.c_str(), domain.c_str(), password.data(), LOGON32_LOGON_INTERACTIVE,
                  LOGON32_PROVIDER_DEFAULT, &token)) {
    return GetLastError();
  }
  CloseHandle(token);
  return ERROR_SUCCESS;
}

void RunCommand(const std::vector<std::wstring>& arguments) {
  if (arguments.size() == 1 && arguments[0] == L"current") {
    PrintLine(GetCurrentAccount().qualified_name);
  } else if (arguments.size() == 2 && arguments[0] == L"find") {
    if (const auto account = FindAccount(arguments[1])) {
      PrintLine(account->qualified_name);
    }
  } else if (arguments.size() == 1 && arguments[0] == L"list") {
    PrintLocalAccounts();
  } else if (arguments.size() == 3 && arguments[0] == L"log-on") {
    const DWORD error_code = AttemptLogon(arguments[1], arguments[2], ReadPassword());
    PrintLine(std::to_wstring(error_code));
  } else {
    throw std::invalid_argument(
        "expected arguments: current | find NAME | list | log-on DOMAIN NAME");
  }
}

}  // namespace
}  // namespace unlatch

int wmain(int argument_count, wchar_t* arguments[]) {
  _setmode(_fileno(stdin), _O_BINARY);
  _setmode(_fileno(stdout), _O_BINARY);
  // A stream buffer would keep a copy of the password.
  std::setvbuf(stdin, nullptr, _IONBF, 0);
  try {
    unlatch::RunCommand({arguments + 1, arguments + argument_count});
    return EXIT_SUCCESS;
  } catch (const std::exception& error) {
    std::fprintf(stderr, "%s\n", error.what());
    return EXIT_FAILURE;
  }
}
