#include <windows.h>

// Makes the following headers define their GUIDs and property keys.
#include <initguid.h>

#include <credentialprovider.h>
#include <propkey.h>

#include "user_array.h"

namespace unlatch {
namespace {

// Windows does not predefine the provider id of an online identity.
constexpr GUID kOnlineProviderId = {1, 2, 3, {4}};

class User final : public ComObject<ICredentialProviderUser> {
 public:
  explicit User(UserDescription description) : description_(std::move(description)) {}

  STDMETHODIMP GetSid(wchar_t** sid) override { return SHStrDupW(description_.sid.c_str(), sid); }

  STDMETHODIMP GetProviderID(GUID* provider_id) override {
    *provider_id = description_.is_online ? kOnlineProviderId : Identity_LocalUserProvider;
    return S_OK;
  }

  STDMETHODIMP GetStringValue(REFPROPERTYKEY key, wchar_t** text) override {
    if (!IsEqualPropertyKey(key, PKEY_Identity_QualifiedUserName)) {
      return E_INVALIDARG;
    }
    return SHStrDupW(description_.qualified_name.c_str(), text);
  }

  STDMETHODIMP GetValue(REFPROPERTYKEY, PROPVARIANT*) override { return E_NOTIMPL; }

 private:
  IUnknown* FindInterface(REFIID interface_id) override {
    return MatchesInterface<IUnknown, ICredentialProviderUser>(interface_id) ? this : nullptr;
  }

  const UserDescription description_;
};

class UserArray final : public ComObject<ICredentialProviderUserArray> {
 public:
  UserArray(const UserDescription& user, bool has_other_user_tile)
      : user_(CreateComObject<User>(user)), has_other_user_tile_(has_other_user_tile) {}

  STDMETHODIMP SetProviderFilter(REFGUID) override { return E_NOTIMPL; }

  STDMETHODIMP GetAccountOptions(CREDENTIAL_PROVIDER_ACCOUNT_OPTIONS* options) override {
    *options = has_other_user_tile_ ? CPAO_EMPTY_LOCAL : CPAO_NONE;
    return S_OK;
  }

  STDMETHODIMP GetCount(DWORD* user_count) override {
    *user_count = 1;
    return S_OK;
  }

  STDMETHODIMP GetAt(DWORD index, ICredentialProviderUser** user) override {
    return index == 0 ? user_->QueryInterface(IID_PPV_ARGS(user)) : E_INVALIDARG;
  }

 private:
  IUnknown* FindInterface(REFIID interface_id) override {
    return MatchesInterface<IUnknown, ICredentialProviderUserArray>(interface_id) ? this : nullptr;
  }

  const ComPtr<User> user_;
  const bool has_other_user_tile_;
};

}  // namespace

ComPtr<ICredentialProviderUserArray> CreateUserArray(const UserDescription& user,
                                                     bool has_other_user_tile) {
  return CreateComObject<UserArray>(user, has_other_user_tile);
}

}  // namespace unlatch
