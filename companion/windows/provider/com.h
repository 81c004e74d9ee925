// The parts of COM that every object of the provider shares.
#pragma once

#include <windows.h>

#include <shlwapi.h>
#include <wrl/client.h>

#include <atomic>
#include <exception>
#include <string>

#include "common/win32.h"

namespace unlatch {

using Microsoft::WRL::ComPtr;

template <typename T>
using ComMemory = std::unique_ptr<T, Deleter<CoTaskMemFree>>;

// Implements IUnknown for a class with `Interfaces`.
template <typename... Interfaces>
class ComObject : public Interfaces... {
 public:
  STDMETHODIMP QueryInterface(REFIID interface_id, void** object) override {
    *object = FindInterface(interface_id);
    if (*object == nullptr) {
      return E_NOINTERFACE;
    }
    AddRef();
    return S_OK;
  }

  STDMETHODIMP_(ULONG) AddRef() override { return ++reference_count_; }

  STDMETHODIMP_(ULONG) Release() override {
    const ULONG remaining_count = --reference_count_;
    if (remaining_count == 0) {
      delete this;
    }
    return remaining_count;
  }

 protected:
  virtual ~ComObject() = default;

  // Returns this object as `interface_id`, or nullptr.
  virtual IUnknown* FindInterface(REFIID interface_id) = 0;

 private:
  std::atomic<ULONG> reference_count_ = 0;
};

template <typename T, typename... Arguments>
ComPtr<T> CreateComObject(Arguments&&... arguments) {
  return ComPtr<T>(new T(std::forward<Arguments>(arguments)...));
}

// True if `interface_id` identifies one of `Interfaces`.
template <typename... Interfaces>
bool MatchesInterface(REFIID interface_id) {
  return ((interface_id == __uuidof(Interfaces)) || ...);
}

inline void CheckResult(HRESULT result, const char* operation) {
  if (FAILED(result)) {
    ThrowError(result, operation);
  }
}

// Runs the body of a COM method. An exception that reached the host would end the sign-in screen,
// and the password tile with it.
template <typename Body>
HRESULT CatchExceptions(const Body& body) noexcept {
  try {
    body();
    return S_OK;
  } catch (const std::exception& error) {
    OutputDebugStringA(error.what());
    return E_FAIL;
  }
}

}  // namespace unlatch
