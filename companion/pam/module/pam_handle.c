#include "pam_handle.h"

#include <stddef.h>

const char *get_string_item(pam_handle_t *pamh, int item_type) {
  const void *item = NULL;
  return pam_get_item(pamh, item_type, &item) == PAM_SUCCESS && item != NULL ? item : "";
}

/* A macOS dialog sets the item itself, and OpenPAM's pam_get_authtok would prompt again. */
bool collect_password(pam_handle_t *pamh) {
  const void *item = NULL;
  if (pam_get_item(pamh, PAM_AUTHTOK, &item) == PAM_SUCCESS && item != NULL) {
    return true;
  }
  const char *password = NULL;
  return pam_get_authtok(pamh, PAM_AUTHTOK, &password, NULL) == PAM_SUCCESS;
}

void set_handle_flag(pam_handle_t *pamh, const char *name, bool is_set) {
  static char marker;
  pam_set_data(pamh, name, is_set ? &marker : NULL, NULL);
}

bool has_handle_flag(pam_handle_t *pamh, const char *name) {
  const void *marker = NULL;
  return pam_get_data(pamh, name, &marker) == PAM_SUCCESS && marker != NULL;
}
