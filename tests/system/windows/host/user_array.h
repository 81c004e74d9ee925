// The users that the host displays.
#pragma once

#include <credentialprovider.h>

#include <string>

#include "provider/com.h"

namespace unlatch {

struct UserDescription {
  std::wstring sid;
  std::wstring qualified_name;
  bool is_online = false;
};

ComPtr<ICredentialProviderUserArray> CreateUserArray(const UserDescription& user,
                                                     bool has_other_user_tile);

}  // namespace unlatch
