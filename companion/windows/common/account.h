// Windows accounts. A SID is in its string form, "S-1-5-...".
#pragma once

#include <windows.h>

#include <optional>
#include <string>

namespace unlatch {

struct Account {
  std::wstring sid;
  // "DOMAIN\name" as Windows spells it. The domain of a local account is the computer's name.
  std::wstring qualified_name;

  bool operator==(const Account&) const = default;
};

std::wstring GetTokenSid(HANDLE token);
std::wstring GetProcessSid(HANDLE process);

// The following functions can block on a domain controller.

Account GetCurrentAccount();

// `name` is "name" for a local account, "DOMAIN\name", or a user principal name. Returns nullopt
// unless it resolves to a user.
std::optional<Account> FindAccount(const std::wstring& name);

}  // namespace unlatch
