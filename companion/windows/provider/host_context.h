#pragma once

#include <credentialprovider.h>

#include "provider/com.h"

namespace unlatch {

// The sign-in screen or elevation prompt that hosts a provider. The provider shares it with its
// tiles, which the host may release later than the provider.
struct HostContext {
  CREDENTIAL_PROVIDER_USAGE_SCENARIO scenario = CPUS_INVALID;
  ULONGLONG creation_time_ms = GetTickCount64();
  ComPtr<ICredentialProviderEvents> events;
  UINT_PTR advise_context = 0;

  // Makes the host call GetCredentialCount and GetCredentialAt again.
  void RequestEnumeration() const {
    if (events) {
      events->CredentialsChanged(advise_context);
    }
  }
};

}  // namespace unlatch
