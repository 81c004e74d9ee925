#pragma once

#include <vector>

#include "provider/tile.h"

namespace unlatch {

// Adds a tile for each paired user. It is not a filter, so it cannot hide the tiles of other
// providers.
class Provider final : public ComObject<ICredentialProvider, ICredentialProviderSetUserArray> {
 public:
  STDMETHODIMP SetUsageScenario(CREDENTIAL_PROVIDER_USAGE_SCENARIO scenario, DWORD flags) override;
  STDMETHODIMP SetSerialization(const CREDENTIAL_PROVIDER_CREDENTIAL_SERIALIZATION* input) override;
  STDMETHODIMP SetUserArray(ICredentialProviderUserArray* users) override;
  STDMETHODIMP Advise(ICredentialProviderEvents* events, UINT_PTR advise_context) override;
  STDMETHODIMP UnAdvise() override;
  STDMETHODIMP GetFieldDescriptorCount(DWORD* field_count) override;
  STDMETHODIMP GetFieldDescriptorAt(DWORD index,
                                    CREDENTIAL_PROVIDER_FIELD_DESCRIPTOR** descriptor) override;
  STDMETHODIMP GetCredentialCount(DWORD* tile_count, DWORD* default_index,
                                  BOOL* should_sign_in) override;
  STDMETHODIMP GetCredentialAt(DWORD index, ICredentialProviderCredential** tile) override;

 private:
  IUnknown* FindInterface(REFIID interface_id) override;
  ComPtr<Tile> FindOrCreateTile(const TileUser& user) const;
  void UpdateTiles();
  void HandlePairedUsers(const std::vector<PairedUser>& paired_users);
  void HandleUnlockNow(const std::wstring& user_name);

  const std::shared_ptr<HostContext> host_ = std::make_shared<HostContext>();
  DisplayedUsers displayed_users_;
  std::vector<PairedUser> paired_users_;
  std::vector<ComPtr<Tile>> tiles_;
  std::unique_ptr<BackgroundTask> watch_task_;
};

}  // namespace unlatch
