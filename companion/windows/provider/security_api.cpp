#include "provider/security_api.h"

#include <ntsecapi.h>
#include <wincred.h>
#include <wtsapi32.h>

#include <cwchar>

#include "common/account.h"
#include "common/win32.h"

namespace unlatch {
namespace {

// CRED_PACK_PROTECTED_CREDENTIALS and CRED_PACK_ID_PROVIDER_CREDENTIALS, which mingw-w64's
// <wincred.h> lacks.
constexpr DWORD kPackProtectedFlag = 0x1;
constexpr DWORD kPackOnlineIdentityFlag = 0x8;

void CheckStatus(NTSTATUS status, const char* operation) {
  if (status < 0) {
    ThrowError(LsaNtStatusToWinError(status), operation);
  }
}

}  // namespace

ULONG GetNegotiatePackageId() {
  HANDLE connection = nullptr;
  CheckStatus(LsaConnectUntrusted(&connection), "LsaConnectUntrusted");
  const std::unique_ptr<void, Deleter<LsaDeregisterLogonProcess>> connection_owner(connection);

  char name[] = "Negotiate";
  LSA_STRING package_name = {
      .Length = sizeof(name) - 1, .MaximumLength = sizeof(name), .Buffer = name};
  ULONG package_id = 0;
  CheckStatus(LsaLookupAuthenticationPackage(connection, &package_name, &package_id),
              "LsaLookupAuthenticationPackage(Negotiate)");
  return package_id;
}

SecretText ProtectPassword(SecretText password) {
  password.push_back(L'\0');
  // The first call only reports the required length.
  DWORD length = 0;
  CredProtectW(FALSE, password.data(), password.size(), nullptr, &length, nullptr);
  SecretText protected_password(length);
  CheckSuccess(CredProtectW(FALSE, password.data(), password.size(), protected_password.data(),
                            &length, nullptr),
               "CredProtectW");
  protected_password.resize(wcsnlen(protected_password.data(), protected_password.size()));
  return protected_password;
}

SecretBytes PackOnlineIdentity(std::wstring qualified_name, SecretText password,
                               bool should_protect) {
  password.push_back(L'\0');
  const DWORD flags = kPackOnlineIdentityFlag | (should_protect ? kPackProtectedFlag : 0);
  // The first call only reports the required size.
  DWORD size = 0;
  CredPackAuthenticationBufferW(flags, qualified_name.data(), password.data(), nullptr, &size);
  SecretBytes buffer(size);
  CheckSuccess(CredPackAuthenticationBufferW(flags, qualified_name.data(), password.data(),
                                             reinterpret_cast<BYTE*>(buffer.data()), &size),
               "CredPackAuthenticationBufferW");
  return buffer;
}

bool IsSessionUser(const std::wstring& sid) {
  DWORD session_id = 0;
  CheckSuccess(ProcessIdToSessionId(GetCurrentProcessId(), &session_id), "ProcessIdToSessionId");
  HANDLE token = nullptr;
  if (!WTSQueryUserToken(session_id, &token)) {
    return false;
  }
  const UniqueHandle token_owner(token);
  return GetTokenSid(token) == sid;
}

}  // namespace unlatch
