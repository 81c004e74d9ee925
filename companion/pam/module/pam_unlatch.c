/* The PAM entry points. docs/linux.md explains the stack that they are designed for. */
#include "daemon_socket.h"
#include "os.h"
#include "pam_handle.h"
#include "service.h"
#include "stored_password.h"
#include "sudo.h"
#include "unlock_request.h"

#include <string.h>

#define EXPORT __attribute__((visibility("default")))

/* The statuses of the `request` line, on which its control field acts. */
#define STATUS_PASSWORD_VERIFIED PAM_SUCCESS
#define STATUS_VERIFY_SUPPLIED_PASSWORD PAM_CRED_INSUFFICIENT
#define STATUS_END_ATTEMPT PAM_AUTH_ERR
#define STATUS_NO_SUPPLIED_PASSWORD PAM_AUTHINFO_UNAVAIL

#define FLAG_UNLOCK_ATTEMPTED "unlatch_unlock_attempted"
#define FLAG_PASSWORD_SUPPLIED "unlatch_password_supplied"
#define FLAG_PASSWORD_VERIFIED "unlatch_password_verified"
#define FLAG_EMPTY_PASSWORD_FORWARDED "unlatch_empty_password_forwarded"

/* The OS counts a wrong empty password towards a lockout, so it gets one only if it may be correct.
 */
static int handle_empty_password(pam_handle_t *pamh, enum unlock_result result) {
  if (result == UNLOCK_UNAVAILABLE && !has_handle_flag(pamh, FLAG_EMPTY_PASSWORD_FORWARDED) &&
      may_have_empty_password(get_string_item(pamh, PAM_USER))) {
    set_handle_flag(pamh, FLAG_EMPTY_PASSWORD_FORWARDED, true);
    return STATUS_NO_SUPPLIED_PASSWORD;
  }
  pam_set_item(pamh, PAM_AUTHTOK, NULL);
  return STATUS_END_ATTEMPT;
}

static int request_approval(pam_handle_t *pamh, const struct service_policy *policy,
                            const char *command) {
  enum unlock_result result = request_unlock(pamh, policy, command);
  set_handle_flag(pamh, FLAG_UNLOCK_ATTEMPTED, true);
  set_handle_flag(pamh, FLAG_PASSWORD_SUPPLIED, result == UNLOCK_PASSWORD_SUPPLIED);
  set_handle_flag(pamh, FLAG_PASSWORD_VERIFIED, result == UNLOCK_VERIFIED);

  if (result == UNLOCK_VERIFIED) {
    return STATUS_PASSWORD_VERIFIED;
  }
  if (result == UNLOCK_PASSWORD_SUPPLIED) {
    return STATUS_VERIFY_SUPPLIED_PASSWORD;
  }
  if (policy->trigger == TRIGGER_EMPTY_PASSWORD) {
    return handle_empty_password(pamh, result);
  }
  return STATUS_NO_SUPPLIED_PASSWORD;
}

static int run_request_line(pam_handle_t *pamh) {
  const struct service_policy *default_policy =
      find_service_policy(get_string_item(pamh, PAM_SERVICE));
  const char *user = NULL;
  if (default_policy == NULL || pam_get_user(pamh, &user, NULL) != PAM_SUCCESS ||
      !is_user_paired(user)) {
    return STATUS_NO_SUPPLIED_PASSWORD;
  }

  struct service_policy policy = *default_policy;
  struct sudo_invocation sudo = {0};
  if (strcmp(policy.kind, "sudo") == 0) {
    read_sudo_invocation(&sudo);
  }
  if (sudo.has_password_option) {
    policy.trigger = TRIGGER_EMPTY_PASSWORD;
  }

  if (policy.trigger == TRIGGER_EMPTY_PASSWORD) {
    if (!collect_password(pamh)) {
      return STATUS_END_ATTEMPT;
    }
  } else if (has_handle_flag(pamh, FLAG_UNLOCK_ATTEMPTED)) {
    /* The program is retrying after a mistyped password. */
    return STATUS_NO_SUPPLIED_PASSWORD;
  }

  bool is_password_typed = get_string_item(pamh, PAM_AUTHTOK)[0] != '\0';
  return is_password_typed ? STATUS_NO_SUPPLIED_PASSWORD
                           : request_approval(pamh, &policy, sudo.command);
}

/* Repeats a verdict, because pam-auth-update allows the `request` line only one jump. */
static int run_finish_line(pam_handle_t *pamh) {
  if (has_handle_flag(pamh, FLAG_PASSWORD_SUPPLIED)) {
    /* The preceding line has rejected the password, or an earlier one, such as pam_faillock, has
     * failed. */
    if (report_rejected_password(pamh)) {
      pam_error(pamh, "%s",
                "Your password has changed. Type it now, then run \"sudo unlatch set-password\".");
    }
    /* Without the item, the next module prompts. */
    pam_set_item(pamh, PAM_AUTHTOK, NULL);
  }
  return has_handle_flag(pamh, FLAG_PASSWORD_VERIFIED) ? PAM_SUCCESS : PAM_AUTH_ERR;
}

/* A locker uses one handle for many attempts, and an approval is valid for only one of them. */
static void clear_approval(pam_handle_t *pamh) {
  set_handle_flag(pamh, FLAG_PASSWORD_SUPPLIED, false);
  set_handle_flag(pamh, FLAG_PASSWORD_VERIFIED, false);
}

EXPORT int pam_sm_authenticate(pam_handle_t *pamh, int flags, int argc, const char **argv) {
  (void)flags;
  int status = PAM_SERVICE_ERR;
  if (argc > 0 && strcmp(argv[0], "request") == 0) {
    clear_approval(pamh);
    status = run_request_line(pamh);
  } else if (argc > 0 && strcmp(argv[0], "finish") == 0) {
    status = run_finish_line(pamh);
    clear_approval(pamh);
  }
  return status;
}

/* The module has no credentials. PAM_IGNORE would fail pam_setcred after a verdict. */
EXPORT int pam_sm_setcred(pam_handle_t *pamh, int flags, int argc, const char **argv) {
  (void)pamh;
  (void)flags;
  (void)argc;
  (void)argv;
  return PAM_SUCCESS;
}

/* Returns PAM_IGNORE, so that the module never decides whether a password change succeeds. */
EXPORT int pam_sm_chauthtok(pam_handle_t *pamh, int flags, int argc, const char **argv) {
  (void)argc;
  (void)argv;
  bool has_new_password =
      (flags & PAM_UPDATE_AUTHTOK) != 0 && get_string_item(pamh, PAM_AUTHTOK)[0] != '\0';
  if (has_new_password && is_user_paired(get_string_item(pamh, PAM_USER)) &&
      !update_stored_password(pamh)) {
    pam_info(pamh, "%s",
             "Unlatch did not store the new password. Run \"sudo unlatch set-password\".");
  }
  return PAM_IGNORE;
}
