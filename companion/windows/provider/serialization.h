#pragma once

#include "common/secret.h"
#include "provider/tile_user.h"

namespace unlatch {

// Returns credentials for the Negotiate package. The caller owns `rgbSerialization`, which is
// allocated with CoTaskMemAlloc.
CREDENTIAL_PROVIDER_CREDENTIAL_SERIALIZATION SerializeCredentials(
    CREDENTIAL_PROVIDER_USAGE_SCENARIO scenario, const LogonIdentity& identity,
    const SecretText& password);

}  // namespace unlatch
