// The provider's interface to the Local Security Authority and the session manager. Wine only stubs
// the Windows functions behind it, so none of them is called from another file, and the test host
// supplies stand-ins for them.
#pragma once

#include <string>

#include "common/secret.h"

namespace unlatch {

ULONG GetNegotiatePackageId();

// Encrypts `password` so that only this logon session and the LSA can read it.
SecretText ProtectPassword(SecretText password);

// Returns the authentication buffer of an online identity, such as a Microsoft account.
// `should_protect` has the effect of ProtectPassword.
SecretBytes PackOnlineIdentity(std::wstring qualified_name, SecretText password,
                               bool should_protect);

// True if `sid` is signed in to the session that this process runs in.
bool IsSessionUser(const std::wstring& sid);

}  // namespace unlatch
