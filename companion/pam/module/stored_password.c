#include "stored_password.h"

#include "daemon_socket.h"
#include "os.h"

/* Allows for a password check and a write of the state file. */
#define RESPONSE_TIMEOUT_MS 5000

/* Sends PAM_USER and PAM_AUTHTOK. True if the daemon answers `ok`. */
static bool run_operation(const char *type, pam_handle_t *pamh) {
  struct frame request = {0};
  add_field(&request, "type", type);
  add_field(&request, "user", get_string_item(pamh, PAM_USER));
  add_field(&request, "password", get_string_item(pamh, PAM_AUTHTOK));
  int socket_fd = send_request(&request);
  wipe_memory(&request, sizeof request);

  struct frame response = {0};
  bool is_ok = receive_response(socket_fd, NO_FD, RESPONSE_TIMEOUT_MS, &response) &&
               has_field_value(&response, "type", "ok");
  close_connection(socket_fd);
  return is_ok;
}

bool report_rejected_password(pam_handle_t *pamh) {
  return run_operation("passwordRejected", pamh);
}

bool update_stored_password(pam_handle_t *pamh) { return run_operation("setPassword", pamh); }
