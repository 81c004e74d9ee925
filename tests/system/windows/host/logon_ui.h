#pragma once

#include "event_sink.h"

namespace unlatch {

// Drives the registered provider in the order that LogonUI does. It displays at most one tile,
// because Wine has one account.
class LogonUi {
 public:
  // Creates the provider from the registry.
  LogonUi();

  ICredentialProvider& GetProvider() const { return *provider_.Get(); }
  // Throws if the provider has no tile.
  ICredentialProviderCredential2& GetTile() const;

  // Imitates the "Sign in" button that Windows can show instead of signing in at once.
  void DisableAutomaticSignIn() { allows_automatic_sign_in_ = false; }

  void ShowPrompt();
  void EnumerateTiles();
  void SelectTile();
  void ClickLink();
  void SubmitTile();
  void ReportResult(NTSTATUS status);

 private:
  void PrintTile();
  void PrintField(DWORD index);

  const ComPtr<EventSink> event_sink_ = CreateComObject<EventSink>();
  ComPtr<ICredentialProvider> provider_;
  ComPtr<ICredentialProviderCredential2> tile_;
  DWORD link_field_id_ = 0;
  bool allows_automatic_sign_in_ = true;
};

}  // namespace unlatch
