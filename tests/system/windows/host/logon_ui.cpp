#include "logon_ui.h"

#include <stdexcept>

#include "stand_ins.h"

namespace unlatch {
namespace {

constexpr wchar_t kProvidersKey[] =
    LR"(SOFTWARE\Microsoft\Windows\CurrentVersion\Authentication\Credential Providers)";

// Wine registers no credential provider of its own.
CLSID ReadRegisteredClassId() {
  HKEY key = nullptr;
  CheckResult(HRESULT_FROM_WIN32(RegOpenKeyW(HKEY_LOCAL_MACHINE, kProvidersKey, &key)),
              "RegOpenKeyW");
  wchar_t subkey_name[MAX_PATH] = {};
  RegEnumKeyW(key, 0, subkey_name, MAX_PATH);
  RegCloseKey(key);
  CLSID class_id = {};
  CheckResult(CLSIDFromString(subkey_name, &class_id), "CLSIDFromString");
  return class_id;
}

std::wstring AdoptText(wchar_t* text) {
  const ComMemory<wchar_t> text_owner(text);
  return text == nullptr ? L"" : text;
}

}  // namespace

LogonUi::LogonUi() {
  CheckResult(CoCreateInstance(ReadRegisteredClassId(), nullptr, CLSCTX_INPROC_SERVER,
                               IID_PPV_ARGS(provider_.GetAddressOf())),
              "CoCreateInstance");
  InstallStandIns(GetModuleHandleW(L"unlatch-provider.dll"));
}

ICredentialProviderCredential2& LogonUi::GetTile() const {
  if (!tile_) {
    throw std::logic_error("the provider has no tile");
  }
  return *tile_.Get();
}

void LogonUi::ShowPrompt() {
  CheckResult(provider_->Advise(event_sink_.Get(), kAdviseContext), "Advise");
  EnumerateTiles();
}

void LogonUi::EnumerateTiles() {
  // The order of these calls is undocumented. Deselecting first is the worst case for a provider.
  if (tile_) {
    tile_->SetDeselected();
    tile_->UnAdvise();
    tile_.Reset();
  }
  DWORD tile_count = 0;
  DWORD default_index = 0;
  BOOL should_sign_in = FALSE;
  CheckResult(provider_->GetCredentialCount(&tile_count, &default_index, &should_sign_in),
              "GetCredentialCount");
  if (tile_count > 0) {
    ComPtr<ICredentialProviderCredential> tile;
    CheckResult(provider_->GetCredentialAt(0, tile.GetAddressOf()), "GetCredentialAt");
    CheckResult(tile.As(&tile_), "QueryInterface(ICredentialProviderCredential2)");
    CheckResult(tile_->Advise(event_sink_.Get()), "Advise(tile)");
    PrintTile();
  }
  PrintEvent("enumeration", {{"tileCount", tile_count},
                             {"hasDefault", default_index != CREDENTIAL_PROVIDER_NO_DEFAULT}});
  if (should_sign_in && default_index == 0) {
    SelectTile();
  }
}

void LogonUi::SelectTile() {
  BOOL should_sign_in = FALSE;
  CheckResult(GetTile().SetSelected(&should_sign_in), "SetSelected");
  if (should_sign_in && allows_automatic_sign_in_) {
    SubmitTile();
  }
}

void LogonUi::ClickLink() {
  CheckResult(GetTile().CommandLinkClicked(link_field_id_), "CommandLinkClicked");
}

void LogonUi::SubmitTile() {
  CREDENTIAL_PROVIDER_GET_SERIALIZATION_RESPONSE response;
  CREDENTIAL_PROVIDER_CREDENTIAL_SERIALIZATION serialization;
  wchar_t* status_text = nullptr;
  CREDENTIAL_PROVIDER_STATUS_ICON status_icon;
  CheckResult(GetTile().GetSerialization(&response, &serialization, &status_text, &status_icon),
              "GetSerialization");
  if (response != CPGSR_RETURN_CREDENTIAL_FINISHED) {
    return;
  }
  const ComMemory<BYTE> buffer(serialization.rgbSerialization);
  PrintEvent(
      "credentials",
      {{"packageId", serialization.ulAuthenticationPackage},
       {"hasRegisteredClassId", serialization.clsidCredentialProvider == ReadRegisteredClassId()},
       {"hex", std::span<const BYTE>(buffer.get(), serialization.cbSerialization)}});
  SecureZeroMemory(buffer.get(), serialization.cbSerialization);
}

void LogonUi::ReportResult(NTSTATUS status) {
  wchar_t* status_text = nullptr;
  CREDENTIAL_PROVIDER_STATUS_ICON status_icon;
  CheckResult(GetTile().ReportResult(status, 0, &status_text, &status_icon), "ReportResult");
  PrintEvent("signInResult", {{"text", AdoptText(status_text)}});
}

void LogonUi::PrintTile() {
  DWORD field_count = 0;
  CheckResult(provider_->GetFieldDescriptorCount(&field_count), "GetFieldDescriptorCount");
  for (DWORD index = 0; index < field_count; ++index) {
    PrintField(index);
  }
  wchar_t* sid = nullptr;
  CheckResult(tile_->GetUserSid(&sid), "GetUserSid");
  PrintEvent("tile", {{"sid", AdoptText(sid)}});
}

void LogonUi::PrintField(DWORD index) {
  CREDENTIAL_PROVIDER_FIELD_DESCRIPTOR* descriptor = nullptr;
  CheckResult(provider_->GetFieldDescriptorAt(index, &descriptor), "GetFieldDescriptorAt");
  const ComMemory<void> descriptor_owner(descriptor);
  const ComMemory<void> label_owner(descriptor->pszLabel);
  const DWORD field_id = descriptor->dwFieldID;
  if (descriptor->cpft == CPFT_COMMAND_LINK) {
    link_field_id_ = field_id;
  }

  CREDENTIAL_PROVIDER_FIELD_STATE state;
  CREDENTIAL_PROVIDER_FIELD_INTERACTIVE_STATE interactive_state;
  CheckResult(tile_->GetFieldState(field_id, &state, &interactive_state), "GetFieldState");
  if (descriptor->cpft == CPFT_TILE_IMAGE) {
    HBITMAP handle = nullptr;
    CheckResult(tile_->GetBitmapValue(field_id, &handle), "GetBitmapValue");
    BITMAP bitmap = {};
    GetObjectW(handle, sizeof(bitmap), &bitmap);
    DeleteObject(handle);
    PrintEvent("image", {{"width", static_cast<ULONG>(bitmap.bmWidth)},
                         {"height", static_cast<ULONG>(bitmap.bmHeight)}});
  } else if (state != CPFS_HIDDEN) {
    wchar_t* text = nullptr;
    CheckResult(tile_->GetStringValue(field_id, &text), "GetStringValue");
    PrintEvent("field", {{"text", AdoptText(text)}});
  }
}

}  // namespace unlatch
