/* Raises one unlock request and waits for its result. */
#pragma once

#include "pam_handle.h"
#include "service.h"

enum unlock_result {
  /* The phone approved, and the daemon verified the password for an unprivileged caller. */
  UNLOCK_VERIFIED,
  /* The phone approved. PAM_AUTHTOK is the stored password, which nothing has verified yet. */
  UNLOCK_PASSWORD_SUPPLIED,
  /* The request was denied, cancelled, rate-limited or not answered. */
  UNLOCK_NOT_APPROVED,
  /* No request was raised: the daemon is unreachable or has no usable password. */
  UNLOCK_UNAVAILABLE,
};

/* `command` may be empty. A password typed in the terminal during the wait becomes PAM_AUTHTOK. */
enum unlock_result request_unlock(pam_handle_t *pamh, const struct service_policy *policy,
                                  const char *command);
