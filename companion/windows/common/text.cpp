#include "common/text.h"

namespace unlatch {

std::string EncodeUtf8(std::wstring_view text) {
  constexpr size_t kMaxBytesPerCodeUnit = 3;
  std::string bytes(text.size() * kMaxBytesPerCodeUnit, '\0');
  bytes.resize(WideCharToMultiByte(CP_UTF8, 0, text.data(), text.size(), bytes.data(), bytes.size(),
                                   nullptr, nullptr));
  return bytes;
}

std::wstring DecodeUtf8(std::string_view bytes) {
  return std::wstring(GetView(DecodeSecretUtf8(bytes)));
}

SecretText DecodeSecretUtf8(std::string_view bytes) {
  SecretText text(bytes.size());
  text.resize(
      MultiByteToWideChar(CP_UTF8, 0, bytes.data(), bytes.size(), text.data(), text.size()));
  return text;
}

}  // namespace unlatch
