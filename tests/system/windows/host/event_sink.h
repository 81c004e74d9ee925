#pragma once

#include <credentialprovider.h>

#include <cstdlib>

#include "output.h"
#include "provider/com.h"

namespace unlatch {

// Posted to the host's thread, because CredentialsChanged is asynchronous.
constexpr UINT kEnumerateMessage = WM_APP;
constexpr UINT_PTR kAdviseContext = 7;

// Receives the callbacks of the provider and its tile, and aborts if one breaks COM's rules.
class EventSink final
    : public ComObject<ICredentialProviderEvents, ICredentialProviderCredentialEvents> {
 public:
  using Tile = ICredentialProviderCredential;

  STDMETHODIMP CredentialsChanged(UINT_PTR advise_context) override {
    AssertHostThread();
    if (advise_context != kAdviseContext) {
      std::abort();
    }
    PostThreadMessageW(host_thread_id_, kEnumerateMessage, 0, 0);
    return S_OK;
  }

  STDMETHODIMP SetFieldState(Tile*, DWORD, CREDENTIAL_PROVIDER_FIELD_STATE state) override {
    AssertHostThread();
    PrintEvent("link", {{"isVisible", state != CPFS_HIDDEN}});
    return S_OK;
  }

  STDMETHODIMP SetFieldString(Tile*, DWORD, const wchar_t* text) override {
    AssertHostThread();
    PrintEvent("status", {{"text", std::wstring_view(text)}});
    return S_OK;
  }

  STDMETHODIMP SetFieldInteractiveState(Tile*, DWORD,
                                        CREDENTIAL_PROVIDER_FIELD_INTERACTIVE_STATE) override {
    return E_NOTIMPL;
  }
  STDMETHODIMP SetFieldCheckbox(Tile*, DWORD, BOOL, const wchar_t*) override { return E_NOTIMPL; }
  STDMETHODIMP SetFieldBitmap(Tile*, DWORD, HBITMAP) override { return E_NOTIMPL; }
  STDMETHODIMP SetFieldComboBoxSelectedItem(Tile*, DWORD, DWORD) override { return E_NOTIMPL; }
  STDMETHODIMP DeleteFieldComboBoxItem(Tile*, DWORD, DWORD) override { return E_NOTIMPL; }
  STDMETHODIMP AppendFieldComboBoxItem(Tile*, DWORD, const wchar_t*) override { return E_NOTIMPL; }
  STDMETHODIMP SetFieldSubmitButton(Tile*, DWORD, DWORD) override { return E_NOTIMPL; }
  STDMETHODIMP OnCreatingWindow(HWND*) override { return E_NOTIMPL; }

 private:
  // The provider receives each interface directly and queries for none.
  IUnknown* FindInterface(REFIID) override { return nullptr; }

  void AssertHostThread() const {
    if (GetCurrentThreadId() != host_thread_id_) {
      std::abort();
    }
  }

  const DWORD host_thread_id_ = GetCurrentThreadId();
};

}  // namespace unlatch
