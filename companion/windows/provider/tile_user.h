// Decides which paired users get a tile, and under which of Windows' user tiles.
#pragma once

#include <credentialprovider.h>

#include <map>
#include <optional>
#include <string>
#include <vector>

#include "common/account.h"

namespace unlatch {

// The name under which the LSA authenticates a user.
struct LogonIdentity {
  // "DOMAIN\name", or "MicrosoftAccount\address" for an online identity.
  std::wstring qualified_name;
  bool is_online = false;

  bool operator==(const LogonIdentity&) const = default;
};

struct PairedUser {
  // The daemon's name for the user: "name" if it is local, otherwise "DOMAIN\name".
  std::wstring name;
  // Absent if the account was deleted, or if its domain controller is unreachable.
  std::optional<Account> account;

  bool operator==(const PairedUser&) const = default;
};

// The users that the host displays.
struct DisplayedUsers {
  std::map<std::wstring, LogonIdentity> identities_by_sid;
  bool has_other_user_tile = false;
};

struct TileUser {
  // The daemon's name for the user.
  std::wstring name;
  // Absent for a tile that belongs under "Other user".
  std::optional<std::wstring> sid;
  LogonIdentity identity;

  bool operator==(const TileUser&) const = default;
};

DisplayedUsers ReadDisplayedUsers(ICredentialProviderUserArray& users);

// Omits a paired user whom the host neither displays nor accepts as "Other user", such as a
// standard user at an elevation prompt.
std::vector<TileUser> SelectTileUsers(const std::vector<PairedUser>& paired_users,
                                      const DisplayedUsers& displayed_users);

}  // namespace unlatch
