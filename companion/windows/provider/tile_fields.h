// The fields of a tile, in display order.
#pragma once

#include <credentialprovider.h>

namespace unlatch {

enum FieldId : DWORD {
  // The icon and its tooltip under "Sign-in options".
  kLogoField,
  kLabelField,
  kTitleField,
  kStatusField,
  kRequestLinkField,
  kFieldCount,
};

struct FieldDefinition {
  CREDENTIAL_PROVIDER_FIELD_TYPE type;
  // The field's accessible name, and its text unless the tile has another.
  const wchar_t* label;
  GUID type_id = {};
};

// Throws std::out_of_range unless `field_id` is below kFieldCount.
const FieldDefinition& GetFieldDefinition(DWORD field_id);

// The caller frees the result and its `pszLabel` with CoTaskMemFree.
CREDENTIAL_PROVIDER_FIELD_DESCRIPTOR* CreateFieldDescriptor(DWORD field_id);

}  // namespace unlatch
