#pragma once

#include "provider/host_context.h"
#include "provider/unlock_flow.h"

namespace unlatch {

// Presents the UnlockFlow of one user to the host.
class Tile final : public ComObject<ICredentialProviderCredential2> {
 public:
  Tile(std::shared_ptr<const HostContext> host, TileUser user);

  const TileUser& GetUser() const { return user_; }
  UnlockFlow& GetFlow() { return flow_; }

  STDMETHODIMP Advise(ICredentialProviderCredentialEvents* events) override;
  STDMETHODIMP UnAdvise() override;
  STDMETHODIMP SetSelected(BOOL* should_sign_in) override;
  STDMETHODIMP SetDeselected() override;
  STDMETHODIMP GetFieldState(
      DWORD field_id, CREDENTIAL_PROVIDER_FIELD_STATE* state,
      CREDENTIAL_PROVIDER_FIELD_INTERACTIVE_STATE* interactive_state) override;
  STDMETHODIMP GetStringValue(DWORD field_id, wchar_t** text) override;
  STDMETHODIMP GetBitmapValue(DWORD field_id, HBITMAP* bitmap) override;
  STDMETHODIMP CommandLinkClicked(DWORD field_id) override;
  STDMETHODIMP GetSerialization(CREDENTIAL_PROVIDER_GET_SERIALIZATION_RESPONSE* response,
                                CREDENTIAL_PROVIDER_CREDENTIAL_SERIALIZATION* serialization,
                                wchar_t** status_text,
                                CREDENTIAL_PROVIDER_STATUS_ICON* status_icon) override;
  STDMETHODIMP ReportResult(NTSTATUS status, NTSTATUS substatus, wchar_t** status_text,
                            CREDENTIAL_PROVIDER_STATUS_ICON* status_icon) override;
  STDMETHODIMP GetUserSid(wchar_t** sid) override;

  // The tile has no input fields.
  STDMETHODIMP GetCheckboxValue(DWORD, BOOL*, wchar_t**) override { return E_NOTIMPL; }
  STDMETHODIMP GetSubmitButtonValue(DWORD, DWORD*) override { return E_NOTIMPL; }
  STDMETHODIMP GetComboBoxValueCount(DWORD, DWORD*, DWORD*) override { return E_NOTIMPL; }
  STDMETHODIMP GetComboBoxValueAt(DWORD, DWORD, wchar_t**) override { return E_NOTIMPL; }
  STDMETHODIMP SetStringValue(DWORD, const wchar_t*) override { return E_NOTIMPL; }
  STDMETHODIMP SetCheckboxValue(DWORD, BOOL) override { return E_NOTIMPL; }
  STDMETHODIMP SetComboBoxSelectedValue(DWORD, DWORD) override { return E_NOTIMPL; }

 private:
  IUnknown* FindInterface(REFIID interface_id) override;
  CREDENTIAL_PROVIDER_FIELD_STATE GetFieldVisibility(DWORD field_id) const;
  std::wstring GetFieldText(DWORD field_id) const;
  void HandleFlowChange();

  const std::shared_ptr<const HostContext> host_;
  const TileUser user_;
  ComPtr<ICredentialProviderCredentialEvents> events_;
  bool is_selected_ = false;
  // True from GetSerialization until ReportResult.
  bool has_submitted_password_ = false;
  UnlockFlow flow_;
};

}  // namespace unlatch
