#include "output.h"

#include <cstdio>

namespace unlatch {
namespace {

std::string QuoteText(std::string_view text) { return '"' + std::string(text) + '"'; }

template <typename Range>
std::string FormatElements(const char* element_format, const Range& elements) {
  std::string text;
  for (const unsigned element : elements) {
    char element_text[8];
    std::snprintf(element_text, sizeof(element_text), element_format, element);
    text += element_text;
  }
  return QuoteText(text);
}

}  // namespace

JsonField::JsonField(std::string_view name, bool value)
    : json(QuoteText(name) + ':' + (value ? "true" : "false")) {}

JsonField::JsonField(std::string_view name, ULONG number)
    : json(QuoteText(name) + ':' + std::to_string(number)) {}

JsonField::JsonField(std::string_view name, std::wstring_view text)
    : json(QuoteText(name) + ':' + FormatElements("\\u%04x", text)) {}

JsonField::JsonField(std::string_view name, std::span<const BYTE> bytes)
    : json(QuoteText(name) + ':' + FormatElements("%02x", bytes)) {}

void PrintEvent(std::string_view type, std::initializer_list<JsonField> fields) {
  std::string members = QuoteText("type") + ':' + QuoteText(type);
  for (const JsonField& field : fields) {
    members += ',' + field.json;
  }
  std::printf("{%s}\n", members.c_str());
  std::fflush(stdout);
}

}  // namespace unlatch
