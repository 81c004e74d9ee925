#include "provider/serialization.h"

#include <ntsecapi.h>

#include <cstring>

#include "provider/class_id.h"
#include "provider/security_api.h"

namespace unlatch {
namespace {

// Appends `text` to `buffer`. The buffer crosses process boundaries, so the result's `Buffer` is an
// offset from its start and not an address.
UNICODE_STRING AppendString(SecretBytes& buffer, std::wstring_view text) {
  const size_t offset = buffer.size();
  const auto size = static_cast<USHORT>(text.size() * sizeof(wchar_t));
  AppendBytes(buffer, {reinterpret_cast<const char*>(text.data()), size});
  return {.Length = size, .MaximumLength = size, .Buffer = reinterpret_cast<wchar_t*>(offset)};
}

// Returns a KERB_INTERACTIVE_UNLOCK_LOGON followed by its three strings. Its `LogonId` is zero;
// Winlogon sets it.
SecretBytes PackInteractiveLogon(KERB_LOGON_SUBMIT_TYPE message_type,
                                 std::wstring_view qualified_name, const SecretText& password) {
  const size_t separator_index = qualified_name.find(L'\\');
  // A user principal name has no separator, and takes an empty domain.
  const bool has_domain = separator_index != std::wstring_view::npos;
  const std::wstring_view domain = has_domain ? qualified_name.substr(0, separator_index) : L"";
  const std::wstring_view name =
      has_domain ? qualified_name.substr(separator_index + 1) : qualified_name;

  KERB_INTERACTIVE_UNLOCK_LOGON header;
  // Unlike an initializer, this also clears the padding.
  ZeroMemory(&header, sizeof(header));
  SecretBytes buffer(sizeof(header));
  header.Logon.MessageType = message_type;
  header.Logon.LogonDomainName = AppendString(buffer, domain);
  header.Logon.UserName = AppendString(buffer, name);
  header.Logon.Password = AppendString(buffer, GetView(password));
  std::memcpy(buffer.data(), &header, sizeof(header));
  return buffer;
}

SecretBytes PackCredentials(CREDENTIAL_PROVIDER_USAGE_SCENARIO scenario,
                            const LogonIdentity& identity, const SecretText& password) {
  // The caller of the Credential UI may be unable to read a protected password.
  const bool should_protect = scenario != CPUS_CREDUI;
  if (identity.is_online) {
    return PackOnlineIdentity(identity.qualified_name, password, should_protect);
  }
  const KERB_LOGON_SUBMIT_TYPE message_type =
      scenario == CPUS_UNLOCK_WORKSTATION ? KerbWorkstationUnlockLogon : KerbInteractiveLogon;
  return PackInteractiveLogon(message_type, identity.qualified_name,
                              should_protect ? ProtectPassword(password) : password);
}

}  // namespace

CREDENTIAL_PROVIDER_CREDENTIAL_SERIALIZATION SerializeCredentials(
    CREDENTIAL_PROVIDER_USAGE_SCENARIO scenario, const LogonIdentity& identity,
    const SecretText& password) {
  const ULONG package_id = GetNegotiatePackageId();
  const SecretBytes buffer = PackCredentials(scenario, identity, password);
  auto* host_buffer = static_cast<BYTE*>(CoTaskMemAlloc(buffer.size()));
  if (host_buffer == nullptr) {
    throw std::bad_alloc();
  }
  std::memcpy(host_buffer, buffer.data(), buffer.size());
  return {.ulAuthenticationPackage = package_id,
          .clsidCredentialProvider = kProviderClassId,
          .cbSerialization = static_cast<ULONG>(buffer.size()),
          .rgbSerialization = host_buffer};
}

}  // namespace unlatch
