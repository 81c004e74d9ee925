#include "stand_ins.h"

#include <dbghelp.h>
#include <ntsecapi.h>

#include <algorithm>
#include <cstring>
#include <map>
#include <string>

#include "common/secret.h"
#include "common/win32.h"

namespace unlatch {
namespace {

// NEGOTIATE_PACKAGE_ID in ../support/providerHost.ts.
constexpr ULONG kNegotiatePackageId = 42;
constexpr auto kNoSuchPackageStatus = static_cast<NTSTATUS>(0xC00000FE);

SecretText JoinText(std::initializer_list<std::wstring_view> parts) {
  SecretText text;
  for (const std::wstring_view part : parts) {
    std::ranges::copy(part, std::back_inserter(text));
  }
  return text;
}

// Follows the Win32 convention for an output buffer whose size is in units of `unit_size` bytes.
BOOL WriteOutput(const SecretText& text, void* output, DWORD* unit_count, size_t unit_size) {
  const size_t byte_count = text.size() * sizeof(wchar_t);
  const bool is_large_enough = *unit_count * unit_size >= byte_count;
  *unit_count = byte_count / unit_size;
  if (!is_large_enough) {
    SetLastError(ERROR_INSUFFICIENT_BUFFER);
    return FALSE;
  }
  std::memcpy(output, text.data(), byte_count);
  return TRUE;
}

NTSTATUS WINAPI LookUpPackage(HANDLE, LSA_STRING* name, ULONG* package_id) {
  *package_id = kNegotiatePackageId;
  return std::string_view(name->Buffer, name->Length) == "Negotiate" ? 0 : kNoSuchPackageStatus;
}

BOOL WINAPI ProtectCredentials(BOOL, wchar_t* text, DWORD length, wchar_t* output,
                               DWORD* output_length, void*) {
  return WriteOutput(JoinText({L"protected:", {text, length}}), output, output_length,
                     sizeof(wchar_t));
}

BOOL WINAPI PackCredentials(DWORD flags, wchar_t* name, wchar_t* password, BYTE* output,
                            DWORD* output_size) {
  return WriteOutput(JoinText({std::to_wstring(flags), L"\n", name, L"\n", password}), output,
                     output_size, sizeof(BYTE));
}

BOOL WINAPI QuerySessionToken(ULONG, HANDLE* token) {
  SetLastError(ERROR_NO_TOKEN);
  return session_state.is_user_signed_in &&
         OpenProcessToken(GetCurrentProcess(), TOKEN_QUERY, token);
}

int WINAPI GetMetric(int index) {
  return index == SM_REMOTESESSION ? session_state.is_remote : GetSystemMetrics(index);
}

template <typename T>
T* GetAddress(HMODULE module, ULONGLONG offset) {
  return reinterpret_cast<T*>(reinterpret_cast<BYTE*>(module) + offset);
}

void ReplaceImport(IMAGE_THUNK_DATA& entry, ULONGLONG function_address) {
  DWORD protection = 0;
  CheckSuccess(VirtualProtect(&entry, sizeof(entry), PAGE_READWRITE, &protection),
               "VirtualProtect");
  entry.u1.Function = function_address;
}

}  // namespace

void InstallStandIns(HMODULE provider_module) {
  const std::map<std::string_view, ULONGLONG> addresses_by_name = {
      {"CredPackAuthenticationBufferW", reinterpret_cast<ULONGLONG>(PackCredentials)},
      {"CredProtectW", reinterpret_cast<ULONGLONG>(ProtectCredentials)},
      {"GetSystemMetrics", reinterpret_cast<ULONGLONG>(GetMetric)},
      {"LsaLookupAuthenticationPackage", reinterpret_cast<ULONGLONG>(LookUpPackage)},
      {"WTSQueryUserToken", reinterpret_cast<ULONGLONG>(QuerySessionToken)},
  };

  ULONG directory_size = 0;
  auto* library = static_cast<IMAGE_IMPORT_DESCRIPTOR*>(ImageDirectoryEntryToData(
      provider_module, TRUE, IMAGE_DIRECTORY_ENTRY_IMPORT, &directory_size));
  for (; library->Name != 0; ++library) {
    auto* names = GetAddress<IMAGE_THUNK_DATA>(provider_module, library->OriginalFirstThunk);
    auto* entries = GetAddress<IMAGE_THUNK_DATA>(provider_module, library->FirstThunk);
    for (size_t index = 0; names[index].u1.AddressOfData != 0; ++index) {
      const auto* function =
          GetAddress<IMAGE_IMPORT_BY_NAME>(provider_module, names[index].u1.AddressOfData);
      const std::string_view name = reinterpret_cast<const char*>(function->Name);
      if (addresses_by_name.contains(name)) {
        ReplaceImport(entries[index], addresses_by_name.at(name));
      }
    }
  }
}

}  // namespace unlatch
