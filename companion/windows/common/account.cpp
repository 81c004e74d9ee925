#include "common/account.h"

#include <lmcons.h>
#include <sddl.h>

#include "common/win32.h"

namespace unlatch {
namespace {

struct Sid {
  alignas(SID) BYTE bytes[SECURITY_MAX_SID_SIZE];
};

std::wstring FormatSid(Sid sid) {
  wchar_t* text = nullptr;
  CheckSuccess(ConvertSidToStringSidW(sid.bytes, &text), "ConvertSidToStringSidW");
  const LocalPointer<wchar_t> text_owner(text);
  return text;
}

Sid ReadTokenUser(HANDLE token) {
  struct {
    TOKEN_USER token_user;
    Sid sid_storage;
  } buffer;
  DWORD size = 0;
  CheckSuccess(GetTokenInformation(token, TokenUser, &buffer, sizeof(buffer), &size),
               "GetTokenInformation");
  Sid sid = {};
  CheckSuccess(CopySid(sizeof(sid), sid.bytes, buffer.token_user.User.Sid), "CopySid");
  return sid;
}

Sid ReadProcessUser(HANDLE process) {
  HANDLE token = nullptr;
  CheckSuccess(OpenProcessToken(process, TOKEN_QUERY, &token), "OpenProcessToken");
  const UniqueHandle token_owner(token);
  return ReadTokenUser(token);
}

Account GetAccount(Sid sid) {
  wchar_t name[UNLEN + 1];
  wchar_t domain[UNLEN + 1];
  DWORD name_length = ARRAYSIZE(name);
  DWORD domain_length = ARRAYSIZE(domain);
  SID_NAME_USE sid_type;
  CheckSuccess(
      LookupAccountSidW(nullptr, sid.bytes, name, &name_length, domain, &domain_length, &sid_type),
      "LookupAccountSidW");
  return {FormatSid(sid), std::wstring(domain) + L'\\' + name};
}

// LookupAccountNameW would also match an unqualified name against the computer's own name and
// against domain accounts.
std::wstring QualifyName(const std::wstring& name) {
  if (name.find_first_of(L"\\@") != std::wstring::npos) {
    return name;
  }
  wchar_t computer_name[MAX_COMPUTERNAME_LENGTH + 1];
  DWORD length = ARRAYSIZE(computer_name);
  CheckSuccess(GetComputerNameW(computer_name, &length), "GetComputerNameW");
  return std::wstring(computer_name) + L'\\' + name;
}

}  // namespace

std::wstring GetTokenSid(HANDLE token) { return FormatSid(ReadTokenUser(token)); }

std::wstring GetProcessSid(HANDLE process) { return FormatSid(ReadProcessUser(process)); }

Account GetCurrentAccount() { return GetAccount(ReadProcessUser(GetCurrentProcess())); }

std::optional<Account> FindAccount(const std::wstring& name) {
  Sid sid = {};
  DWORD sid_size = sizeof(sid);
  wchar_t domain[UNLEN + 1];
  DWORD domain_length = ARRAYSIZE(domain);
  SID_NAME_USE sid_type;
  const bool is_found = LookupAccountNameW(nullptr, QualifyName(name).c_str(), sid.bytes, &sid_size,
                                           domain, &domain_length, &sid_type);
  if (!is_found || sid_type != SidTypeUser) {
    return std::nullopt;
  }
  return GetAccount(sid);
}

}  // namespace unlatch
