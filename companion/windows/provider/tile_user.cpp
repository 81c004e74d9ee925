#include "provider/tile_user.h"

#include <propkey.h>

#include "provider/com.h"

namespace unlatch {
namespace {

std::wstring ReadSid(ICredentialProviderUser& user) {
  wchar_t* sid = nullptr;
  CheckResult(user.GetSid(&sid), "GetSid");
  const ComMemory<wchar_t> sid_owner(sid);
  return sid;
}

LogonIdentity ReadIdentity(ICredentialProviderUser& user) {
  GUID provider_id = {};
  CheckResult(user.GetProviderID(&provider_id), "GetProviderID");
  wchar_t* name = nullptr;
  CheckResult(user.GetStringValue(PKEY_Identity_QualifiedUserName, &name),
              "GetStringValue(QualifiedUserName)");
  const ComMemory<wchar_t> name_owner(name);
  // Domain accounts have Identity_LocalUserProvider too.
  return {.qualified_name = name,
          .is_online = !IsEqualGUID(provider_id, Identity_LocalUserProvider)};
}

bool AreNamesEqual(const std::wstring& first, const std::wstring& second) {
  return CompareStringOrdinal(first.c_str(), -1, second.c_str(), -1, /*bIgnoreCase=*/TRUE) ==
         CSTR_EQUAL;
}

std::optional<TileUser> FindTileUser(const PairedUser& paired_user,
                                     const DisplayedUsers& displayed_users) {
  const auto& [name, account] = paired_user;
  for (const auto& [sid, identity] : displayed_users.identities_by_sid) {
    const bool is_same_user =
        account ? account->sid == sid : AreNamesEqual(name, identity.qualified_name);
    if (is_same_user) {
      return TileUser{name, sid, identity};
    }
  }
  if (account && displayed_users.has_other_user_tile) {
    return TileUser{name, std::nullopt, {account->qualified_name}};
  }
  return std::nullopt;
}

}  // namespace

DisplayedUsers ReadDisplayedUsers(ICredentialProviderUserArray& users) {
  DisplayedUsers displayed_users;
  CREDENTIAL_PROVIDER_ACCOUNT_OPTIONS options = CPAO_NONE;
  CheckResult(users.GetAccountOptions(&options), "GetAccountOptions");
  displayed_users.has_other_user_tile = (options & CPAO_EMPTY_LOCAL) != 0;

  DWORD user_count = 0;
  CheckResult(users.GetCount(&user_count), "GetCount");
  for (DWORD index = 0; index < user_count; ++index) {
    ComPtr<ICredentialProviderUser> user;
    CheckResult(users.GetAt(index, user.GetAddressOf()), "GetAt");
    displayed_users.identities_by_sid[ReadSid(*user.Get())] = ReadIdentity(*user.Get());
  }
  return displayed_users;
}

std::vector<TileUser> SelectTileUsers(const std::vector<PairedUser>& paired_users,
                                      const DisplayedUsers& displayed_users) {
  std::vector<TileUser> tile_users;
  for (const PairedUser& paired_user : paired_users) {
    if (const std::optional<TileUser> tile_user = FindTileUser(paired_user, displayed_users)) {
      tile_users.push_back(*tile_user);
    }
  }
  return tile_users;
}

}  // namespace unlatch
