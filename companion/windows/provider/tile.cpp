#include "provider/tile.h"

#include <algorithm>
#include <utility>

#include "provider/module.h"
#include "provider/serialization.h"
#include "provider/tile_fields.h"

namespace unlatch {
namespace {

// STATUS_WRONG_PASSWORD and STATUS_LOGON_FAILURE; <ntstatus.h> conflicts with <windows.h>.
constexpr auto kWrongPasswordStatus = static_cast<NTSTATUS>(0xC000006A);
constexpr auto kLogonFailureStatus = static_cast<NTSTATUS>(0xC000006D);

// Input within this time of an event is taken as the cause of that event.
constexpr ULONGLONG kInputWindowMs = 1500;

constexpr wchar_t kRejectedPasswordText[] =
    L"Windows did not accept the password that Unlatch has stored. Sign in "
    L"with your password, then run \"unlatch set-password\" as administrator.";

// LogonUI can select the last used tile by itself when the screen locks, which must not notify the
// phone. A selection therefore needs recent input, other than the input that locked the screen.
ULONGLONG GetEarliestInputTimeMs(const HostContext& host) {
  return std::max(host.creation_time_ms + kInputWindowMs, GetTickCount64() - kInputWindowMs);
}

}  // namespace

Tile::Tile(std::shared_ptr<const HostContext> host, TileUser user)
    : host_(std::move(host)),
      user_(std::move(user)),
      flow_(host_->scenario, user_, [this] { HandleFlowChange(); }) {}

HRESULT Tile::Advise(ICredentialProviderCredentialEvents* events) {
  events_ = events;
  return S_OK;
}

HRESULT Tile::UnAdvise() {
  events_.Reset();
  return S_OK;
}

HRESULT Tile::SetSelected(BOOL* should_sign_in) {
  *should_sign_in = flow_.GetState() == UnlockFlow::State::kApproved;
  // The host may repeat this call after an enumeration or a failed sign-in.
  const bool was_selected = std::exchange(is_selected_, true);
  if (was_selected) {
    return S_OK;
  }
  return CatchExceptions([&] {
    if (host_->scenario == CPUS_CREDUI) {
      flow_.StartRequest();
    } else {
      flow_.StartRequestAfterInput(GetEarliestInputTimeMs(*host_));
    }
  });
}

HRESULT Tile::SetDeselected() {
  is_selected_ = false;
  return CatchExceptions([&] { flow_.CancelRequest(); });
}

HRESULT Tile::GetFieldState(DWORD field_id, CREDENTIAL_PROVIDER_FIELD_STATE* state,
                            CREDENTIAL_PROVIDER_FIELD_INTERACTIVE_STATE* interactive_state) {
  if (field_id >= kFieldCount) {
    return E_INVALIDARG;
  }
  *state = GetFieldVisibility(field_id);
  *interactive_state = CPFIS_NONE;
  return S_OK;
}

HRESULT Tile::GetStringValue(DWORD field_id, wchar_t** text) {
  *text = nullptr;
  return CatchExceptions(
      [&] { CheckResult(SHStrDupW(GetFieldText(field_id).c_str(), text), "SHStrDupW"); });
}

HRESULT Tile::GetBitmapValue(DWORD field_id, HBITMAP* bitmap) {
  *bitmap = nullptr;
  if (field_id != kLogoField) {
    return E_INVALIDARG;
  }
  return CatchExceptions([&] {
    *bitmap = LoadBitmapW(GetPinnedModule(), L"TILE_IMAGE");
    CheckSuccess(*bitmap != nullptr, "LoadBitmapW");
  });
}

HRESULT Tile::CommandLinkClicked(DWORD) {
  return CatchExceptions([&] { flow_.StartRequest(); });
}

HRESULT Tile::GetSerialization(CREDENTIAL_PROVIDER_GET_SERIALIZATION_RESPONSE* response,
                               CREDENTIAL_PROVIDER_CREDENTIAL_SERIALIZATION* serialization,
                               wchar_t** status_text,
                               CREDENTIAL_PROVIDER_STATUS_ICON* status_icon) {
  *response = CPGSR_NO_CREDENTIAL_NOT_FINISHED;
  *serialization = {};
  *status_text = nullptr;
  *status_icon = CPSI_NONE;
  return CatchExceptions([&] {
    if (flow_.GetState() != UnlockFlow::State::kApproved) {
      // The user pressed Enter, or the host's own "Sign in" or "Yes" button.
      flow_.StartRequest();
      return;
    }
    *serialization = SerializeCredentials(host_->scenario, user_.identity, flow_.TakePassword());
    *response = CPGSR_RETURN_CREDENTIAL_FINISHED;
    has_submitted_password_ = true;
  });
}

HRESULT Tile::ReportResult(NTSTATUS status, NTSTATUS, wchar_t** status_text,
                           CREDENTIAL_PROVIDER_STATUS_ICON* status_icon) {
  *status_text = nullptr;
  *status_icon = CPSI_NONE;
  const bool is_own_result = std::exchange(has_submitted_password_, false);
  // Windows explains other failures, such as a locked-out account, itself.
  const bool is_password_rejected = status == kLogonFailureStatus || status == kWrongPasswordStatus;
  if (!is_own_result || !is_password_rejected) {
    return S_OK;
  }
  return CatchExceptions([&] {
    // Detached, so that releasing the tile does not cancel the report.
    RunDetached([user = user_.name] { ReportRejectedPassword(user); });
    flow_.ResetState(kRejectedPasswordText);
    *status_icon = CPSI_ERROR;
    CheckResult(SHStrDupW(kRejectedPasswordText, status_text), "SHStrDupW");
  });
}

HRESULT Tile::GetUserSid(wchar_t** sid) {
  *sid = nullptr;
  // S_FALSE puts the tile under "Other user".
  return user_.sid ? SHStrDupW(user_.sid->c_str(), sid) : S_FALSE;
}

IUnknown* Tile::FindInterface(REFIID interface_id) {
  const bool is_implemented =
      MatchesInterface<IUnknown, ICredentialProviderCredential, ICredentialProviderCredential2>(
          interface_id);
  return is_implemented ? this : nullptr;
}

CREDENTIAL_PROVIDER_FIELD_STATE Tile::GetFieldVisibility(DWORD field_id) const {
  switch (field_id) {
    case kLogoField:
    case kTitleField:
      return CPFS_DISPLAY_IN_BOTH;
    case kStatusField:
      return CPFS_DISPLAY_IN_SELECTED_TILE;
    case kRequestLinkField:
      return flow_.GetState() == UnlockFlow::State::kIdle ? CPFS_DISPLAY_IN_SELECTED_TILE
                                                          : CPFS_HIDDEN;
    default:
      return CPFS_HIDDEN;
  }
}

std::wstring Tile::GetFieldText(DWORD field_id) const {
  if (field_id == kStatusField) {
    return flow_.GetStatusText();
  }
  // Under "Other user" the host does not name the account.
  if (field_id == kTitleField && !user_.sid) {
    return L"Unlatch for " + user_.name;
  }
  return GetFieldDefinition(field_id).label;
}

void Tile::HandleFlowChange() {
  // The host may call UnAdvise or release this tile during any call to it.
  const ComPtr<Tile> self(this);
  if (const auto events = events_) {
    events->SetFieldState(this, kRequestLinkField, GetFieldVisibility(kRequestLinkField));
    events->SetFieldString(this, kStatusField, GetFieldText(kStatusField).c_str());
  }
  if (flow_.GetState() == UnlockFlow::State::kApproved) {
    host_->RequestEnumeration();
  }
}

}  // namespace unlatch
