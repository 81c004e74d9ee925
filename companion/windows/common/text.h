// Conversions between the daemon's UTF-8 and Windows' UTF-16.
#pragma once

#include <string>
#include <string_view>

#include "common/secret.h"

namespace unlatch {

std::string EncodeUtf8(std::wstring_view text);
std::wstring DecodeUtf8(std::string_view bytes);
SecretText DecodeSecretUtf8(std::string_view bytes);

}  // namespace unlatch
