/* Access to the items and module data of a PAM handle, for Linux-PAM and OpenPAM. */
#pragma once

#include <security/pam_appl.h>
#include <security/pam_modules.h>
#include <stdbool.h>

/* The header that declares pam_get_authtok and pam_info. */
#ifdef __LINUX_PAM__
#include <security/pam_ext.h>
#else
#include <security/openpam.h>
#endif

/* Returns an empty string if the item is not set. */
const char *get_string_item(pam_handle_t *pamh, int item_type);

/* Prompts for PAM_AUTHTOK unless it is set. False if the conversation failed. */
bool collect_password(pam_handle_t *pamh);

/* A flag lasts until pam_end, across the module's lines and across authentication attempts. */
void set_handle_flag(pam_handle_t *pamh, const char *name, bool is_set);
bool has_handle_flag(pam_handle_t *pamh, const char *name);
