#include "unlock_request.h"

#include "daemon_socket.h"
#include "environment.h"
#include "os.h"
#include "terminal.h"

#include <stdio.h>
#include <string.h>
#include <unistd.h>

/* The daemon's first response is immediate, so a longer wait means that it hangs. */
#define FIRST_RESPONSE_TIMEOUT_MS 3000
/* The 60 s lifetime of a request, plus the daemon's password check. */
#define RESULT_TIMEOUT_MS 65000
#define SHORT_RESULT_TIMEOUT_MS 30000

#define MAX_PASSWORD_BYTES 1024
#define TERMINAL_MESSAGE "Approve on your phone, or press Enter to type your password."

static void add_remote_host(pam_handle_t *pamh, struct frame *request) {
  const char *remote_host = get_string_item(pamh, PAM_RHOST);
  char client_address[64];
  if (remote_host[0] == '\0' &&
      sscanf(get_environment_value("SSH_CONNECTION"), "%63s", client_address) == 1) {
    remote_host = client_address;
  }
  add_field(request, "remoteHost", remote_host);
}

static int send_authenticate_request(pam_handle_t *pamh, const char *kind, const char *command) {
  struct frame request = {0};
  add_field(&request, "type", "authenticate");
  add_field(&request, "kind", kind);
  add_field(&request, "user", get_string_item(pamh, PAM_USER));
  add_field(&request, "command", command);
  add_remote_host(pamh, &request);
  return send_request(&request);
}

/* Ignores PAM_SILENT, which sudo sets by default: the message replaces the password prompt. */
static void show_message(pam_handle_t *pamh, const struct service_policy *policy,
                         const char *message) {
  if (message == NULL || policy->has_modal_messages) {
    return;
  }
  if (policy->prints_info_to_stdout) {
    pam_error(pamh, "%s", message);
  } else {
    pam_info(pamh, "%s", message);
  }
}

static enum unlock_result accept_approval(pam_handle_t *pamh, const struct frame *response) {
  if (geteuid() != 0) {
    return UNLOCK_VERIFIED;
  }
  const char *password = get_field(response, "password");
  if (password == NULL || pam_set_item(pamh, PAM_AUTHTOK, password) != PAM_SUCCESS) {
    return UNLOCK_NOT_APPROVED;
  }
  return UNLOCK_PASSWORD_SUPPLIED;
}

static void accept_typed_password(pam_handle_t *pamh, const struct terminal *terminal) {
  char password[MAX_PASSWORD_BYTES + 1];
  if (read_terminal_password(terminal, password, sizeof password)) {
    pam_set_item(pamh, PAM_AUTHTOK, password);
  }
  wipe_memory(password, sizeof password);
}

enum unlock_result request_unlock(pam_handle_t *pamh, const struct service_policy *policy,
                                  const char *command) {
  enum unlock_result result = UNLOCK_UNAVAILABLE;
  struct frame response = {0};
  struct terminal terminal = {.fd = NO_FD};
  int socket_fd = NO_FD;

  if (policy->trigger == TRIGGER_IMMEDIATE) {
    terminal = open_terminal();
  }
  if (has_terminal_line(&terminal)) {
    goto cleanup;
  }

  socket_fd = send_authenticate_request(pamh, policy->kind, command);
  if (!receive_response(socket_fd, terminal.fd, FIRST_RESPONSE_TIMEOUT_MS, &response)) {
    goto cleanup;
  }

  if (has_field_value(&response, "type", "pending")) {
    result = UNLOCK_NOT_APPROVED;
    show_message(pamh, policy,
                 terminal.fd == NO_FD ? get_field(&response, "message") : TERMINAL_MESSAGE);
    int timeout_ms = policy->has_own_timeout ? SHORT_RESULT_TIMEOUT_MS : RESULT_TIMEOUT_MS;
    if (!receive_response(socket_fd, terminal.fd, timeout_ms, &response)) {
      goto cleanup;
    }
  } else if (has_field_value(&response, "outcome", "rateLimited")) {
    result = UNLOCK_NOT_APPROVED;
  }

  if (has_field_value(&response, "type", "result") &&
      has_field_value(&response, "outcome", "approved")) {
    result = accept_approval(pamh, &response);
  } else if (!has_field_value(&response, "outcome", "noCredential")) {
    show_message(pamh, policy, get_field(&response, "message"));
  }

cleanup:
  if (result == UNLOCK_NOT_APPROVED || result == UNLOCK_UNAVAILABLE) {
    accept_typed_password(pamh, &terminal);
  }
  close_terminal(&terminal);
  close_connection(socket_fd);
  wipe_memory(&response, sizeof response);
  return result;
}
