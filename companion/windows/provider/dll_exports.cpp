// unlatch-provider.dll: the COM entry points.

#include "provider/class_id.h"
#include "provider/provider.h"

namespace unlatch {
namespace {

// Creates a `T` and returns it as `interface_id`.
template <typename T>
HRESULT CreateAndQuery(REFIID interface_id, void** object) {
  try {
    return CreateComObject<T>()->QueryInterface(interface_id, object);
  } catch (const std::bad_alloc&) {
    return E_OUTOFMEMORY;
  }
}

class ProviderFactory final : public ComObject<IClassFactory> {
 public:
  STDMETHODIMP CreateInstance(IUnknown* outer, REFIID interface_id, void** object) override {
    *object = nullptr;
    if (outer != nullptr) {
      return CLASS_E_NOAGGREGATION;
    }
    return CreateAndQuery<Provider>(interface_id, object);
  }

  STDMETHODIMP LockServer(BOOL) override { return S_OK; }

 private:
  IUnknown* FindInterface(REFIID interface_id) override {
    return MatchesInterface<IUnknown, IClassFactory>(interface_id) ? this : nullptr;
  }
};

}  // namespace
}  // namespace unlatch

STDAPI DllGetClassObject(REFCLSID class_id, REFIID interface_id, void** object) {
  *object = nullptr;
  if (class_id != unlatch::kProviderClassId) {
    return CLASS_E_CLASSNOTAVAILABLE;
  }
  return unlatch::CreateAndQuery<unlatch::ProviderFactory>(interface_id, object);
}

// The DLL stays loaded; see GetPinnedModule.
STDAPI DllCanUnloadNow() { return S_FALSE; }
