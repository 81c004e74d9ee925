#include "provider/tile_fields.h"

#include <shlguid.h>

#include <array>

#include "provider/com.h"

namespace unlatch {

const FieldDefinition& GetFieldDefinition(DWORD field_id) {
  static const std::array<FieldDefinition, kFieldCount> definitions = {{
      {CPFT_TILE_IMAGE, L"Unlatch", CPFG_CREDENTIAL_PROVIDER_LOGO},
      {CPFT_SMALL_TEXT, L"Unlatch", CPFG_CREDENTIAL_PROVIDER_LABEL},
      {CPFT_LARGE_TEXT, L"Unlatch"},
      {CPFT_SMALL_TEXT, L"Status"},
      {CPFT_COMMAND_LINK, L"Ask my phone"},
  }};
  return definitions.at(field_id);
}

CREDENTIAL_PROVIDER_FIELD_DESCRIPTOR* CreateFieldDescriptor(DWORD field_id) {
  using Descriptor = CREDENTIAL_PROVIDER_FIELD_DESCRIPTOR;
  const FieldDefinition& definition = GetFieldDefinition(field_id);
  ComMemory<Descriptor> descriptor(static_cast<Descriptor*>(CoTaskMemAlloc(sizeof(Descriptor))));
  if (!descriptor) {
    throw std::bad_alloc();
  }
  *descriptor = {field_id, definition.type, nullptr, definition.type_id};
  CheckResult(SHStrDupW(definition.label, &descriptor->pszLabel), "SHStrDupW");
  return descriptor.release();
}

}  // namespace unlatch
