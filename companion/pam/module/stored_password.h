/* Keeps the password that the daemon stores for PAM_USER consistent with the OS. */
#pragma once

#include "pam_handle.h"

/* True if the daemon has disabled PAM_AUTHTOK, which it does unless its own check accepts it. */
bool report_rejected_password(pam_handle_t *pamh);

/* Replaces the stored password with PAM_AUTHTOK, which the daemon verifies first. */
bool update_stored_password(pam_handle_t *pamh);
