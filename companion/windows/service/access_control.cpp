#include "service/access_control.h"

#include <aclapi.h>
#include <sddl.h>

#include <cstdlib>

#include "common/account.h"

namespace unlatch {
namespace {

// "D:P" is a DACL that inherits nothing. SY is SYSTEM and BA is the Administrators group, which
// grants access only to an elevated token.
constexpr wchar_t kPipeSddl[] = L"D:P(A;;GA;;;SY)(A;;GRGW;;;BA)";
constexpr wchar_t kStateDirectorySddl[] = L"D:P(A;OICI;FA;;;SY)(A;OICI;FA;;;BA)";

LocalPointer<void> ParseSddl(const wchar_t* sddl) {
  PSECURITY_DESCRIPTOR descriptor = nullptr;
  CheckSuccess(ConvertStringSecurityDescriptorToSecurityDescriptorW(sddl, SDDL_REVISION_1,
                                                                    &descriptor, nullptr),
               "ConvertStringSecurityDescriptorToSecurityDescriptorW");
  return LocalPointer<void>(descriptor);
}

UniqueHandle OpenClientToken(const Pipe& pipe) {
  CheckSuccess(ImpersonateNamedPipeClient(pipe.GetHandle()), "ImpersonateNamedPipeClient");
  HANDLE token = nullptr;
  // OpenAsSelf is required for a client that allows identification only.
  const bool is_open = OpenThreadToken(GetCurrentThread(), TOKEN_QUERY,
                                       /*OpenAsSelf=*/TRUE, &token);
  const DWORD error_code = GetLastError();
  if (!RevertToSelf()) {
    // The thread must not continue with the client's identity.
    std::abort();
  }
  if (!is_open) {
    ThrowError(error_code, "OpenThreadToken");
  }
  return UniqueHandle(token);
}

bool IsElevatedAdministrator(HANDLE token) {
  alignas(SID) BYTE group_sid[SECURITY_MAX_SID_SIZE];
  DWORD sid_size = sizeof(group_sid);
  CheckSuccess(CreateWellKnownSid(WinBuiltinAdministratorsSid, nullptr, group_sid, &sid_size),
               "CreateWellKnownSid");
  BOOL is_member = FALSE;
  CheckSuccess(CheckTokenMembership(token, group_sid, &is_member), "CheckTokenMembership");
  return is_member;
}

}  // namespace

LocalPointer<void> CreatePipeSecurityDescriptor() { return ParseSddl(kPipeSddl); }

void PrepareStateDirectory(const std::filesystem::path& directory) {
  CheckSuccess(
      CreateDirectoryW(directory.c_str(), nullptr) || GetLastError() == ERROR_ALREADY_EXISTS,
      "CreateDirectoryW");

  const LocalPointer<void> descriptor = ParseSddl(kStateDirectorySddl);
  BOOL is_present = FALSE;
  BOOL is_defaulted = FALSE;
  ACL* dacl = nullptr;
  CheckSuccess(GetSecurityDescriptorDacl(descriptor.get(), &is_present, &dacl, &is_defaulted),
               "GetSecurityDescriptorDacl");
  const DWORD error_code =
      SetNamedSecurityInfoW(directory.wstring().data(), SE_FILE_OBJECT,
                            DACL_SECURITY_INFORMATION | PROTECTED_DACL_SECURITY_INFORMATION,
                            nullptr, nullptr, dacl, nullptr);
  if (error_code != ERROR_SUCCESS) {
    ThrowError(error_code, "SetNamedSecurityInfoW");
  }
}

std::string_view GetClientRole(const Pipe& pipe) {
  const UniqueHandle token = OpenClientToken(pipe);
  // The service's own account is SYSTEM, which `unlatch doctor` checks.
  if (GetTokenSid(token.get()) == GetProcessSid(GetCurrentProcess())) {
    return "system";
  }
  if (IsElevatedAdministrator(token.get())) {
    return "administrator";
  }
  ThrowError(ERROR_ACCESS_DENIED, "GetClientRole");
}

}  // namespace unlatch
