#include "provider/provider.h"

#include <wincred.h>

#include "provider/daemon_tasks.h"
#include "provider/security_api.h"
#include "provider/tile_fields.h"

namespace unlatch {
namespace {

bool IsScenarioSupported(CREDENTIAL_PROVIDER_USAGE_SCENARIO scenario, DWORD flags) {
  // These ask for a plaintext password, for the caller's own credential and for a 32-bit buffer.
  constexpr DWORD kUnsupportedFlags =
      CREDUIWIN_GENERIC | CREDUIWIN_IN_CRED_ONLY | CREDUIWIN_PACK_32_WOW;
  if (scenario == CPUS_CREDUI) {
    return (flags & kUnsupportedFlags) == 0;
  }
  return scenario == CPUS_LOGON || scenario == CPUS_UNLOCK_WORKSTATION;
}

}  // namespace

HRESULT Provider::SetUsageScenario(CREDENTIAL_PROVIDER_USAGE_SCENARIO scenario, DWORD flags) {
  // Unlock now must never sign in a Remote Desktop client.
  const bool is_remote_session = GetSystemMetrics(SM_REMOTESESSION);
  if (is_remote_session || !IsScenarioSupported(scenario, flags)) {
    return E_NOTIMPL;
  }
  host_->scenario = scenario;
  return S_OK;
}

HRESULT Provider::SetSerialization(const CREDENTIAL_PROVIDER_CREDENTIAL_SERIALIZATION* input) {
  // S_FALSE keeps the provider enabled under CREDUIWIN_AUTHPACKAGE_ONLY without accepting the input
  // credential.
  bool is_package_supported = false;
  CatchExceptions(
      [&] { is_package_supported = input->ulAuthenticationPackage == GetNegotiatePackageId(); });
  return is_package_supported ? S_FALSE : E_INVALIDARG;
}

HRESULT Provider::SetUserArray(ICredentialProviderUserArray* users) {
  return CatchExceptions([&] {
    displayed_users_ = ReadDisplayedUsers(*users);
    UpdateTiles();
  });
}

HRESULT Provider::Advise(ICredentialProviderEvents* events, UINT_PTR advise_context) {
  host_->events = events;
  host_->advise_context = advise_context;
  return CatchExceptions([&] {
    watch_task_ = StartWatchTask(
        host_->scenario, {.on_paired_users = std::bind_front(&Provider::HandlePairedUsers, this),
                          .on_unlock_now = std::bind_front(&Provider::HandleUnlockNow, this)});
  });
}

HRESULT Provider::UnAdvise() {
  host_->events.Reset();
  watch_task_.reset();
  return CatchExceptions([&] {
    for (const ComPtr<Tile>& tile : tiles_) {
      tile->GetFlow().CancelRequest();
    }
  });
}

HRESULT Provider::GetFieldDescriptorCount(DWORD* field_count) {
  *field_count = kFieldCount;
  return S_OK;
}

HRESULT Provider::GetFieldDescriptorAt(DWORD index,
                                       CREDENTIAL_PROVIDER_FIELD_DESCRIPTOR** descriptor) {
  *descriptor = nullptr;
  return CatchExceptions([&] { *descriptor = CreateFieldDescriptor(index); });
}

HRESULT Provider::GetCredentialCount(DWORD* tile_count, DWORD* default_index,
                                     BOOL* should_sign_in) {
  *tile_count = tiles_.size();
  *default_index = CREDENTIAL_PROVIDER_NO_DEFAULT;
  *should_sign_in = FALSE;
  for (DWORD index = 0; index < tiles_.size(); ++index) {
    if (tiles_[index]->GetFlow().GetState() == UnlockFlow::State::kApproved) {
      *default_index = index;
      *should_sign_in = TRUE;
    }
  }
  return S_OK;
}

HRESULT Provider::GetCredentialAt(DWORD index, ICredentialProviderCredential** tile) {
  *tile = nullptr;
  if (index >= tiles_.size()) {
    return E_INVALIDARG;
  }
  return tiles_[index]->QueryInterface(IID_PPV_ARGS(tile));
}

IUnknown* Provider::FindInterface(REFIID interface_id) {
  if (MatchesInterface<IUnknown, ICredentialProvider>(interface_id)) {
    return static_cast<ICredentialProvider*>(this);
  }
  if (MatchesInterface<ICredentialProviderSetUserArray>(interface_id)) {
    return static_cast<ICredentialProviderSetUserArray*>(this);
  }
  return nullptr;
}

ComPtr<Tile> Provider::FindOrCreateTile(const TileUser& user) const {
  for (const ComPtr<Tile>& tile : tiles_) {
    if (tile->GetUser() == user) {
      return tile;
    }
  }
  return CreateComObject<Tile>(host_, user);
}

void Provider::UpdateTiles() {
  std::vector<ComPtr<Tile>> tiles;
  for (const TileUser& user : SelectTileUsers(paired_users_, displayed_users_)) {
    tiles.push_back(FindOrCreateTile(user));
  }
  tiles_ = std::move(tiles);
}

void Provider::HandlePairedUsers(const std::vector<PairedUser>& paired_users) {
  // An enumeration can move the focus, so a reconnection alone causes none.
  if (paired_users == paired_users_) {
    return;
  }
  paired_users_ = paired_users;
  UpdateTiles();
  host_->RequestEnumeration();
}

void Provider::HandleUnlockNow(const std::wstring& user_name) {
  for (const ComPtr<Tile>& tile : tiles_) {
    if (tile->GetUser().name == user_name) {
      tile->GetFlow().StartRequest();
      return;
    }
  }
}

}  // namespace unlatch
