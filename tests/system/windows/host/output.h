// The host reports each event as one line of JSON on standard output.
#pragma once

#include <windows.h>

#include <initializer_list>
#include <span>
#include <string>
#include <string_view>

namespace unlatch {

struct JsonField {
  JsonField(std::string_view name, ULONG number);
  JsonField(std::string_view name, bool value);
  JsonField(std::string_view name, std::wstring_view text);
  // The value is a hexadecimal string.
  JsonField(std::string_view name, std::span<const BYTE> bytes);

  std::string json;
};

void PrintEvent(std::string_view type, std::initializer_list<JsonField> fields);

}  // namespace unlatch
