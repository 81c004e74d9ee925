/*
 * Usage: verify-password USER < PASSWORD
 *
 * Checks a password with the PAM service `unlatch` and prints `valid` or `invalid`. Exits with
 * EXIT_FAILURE if the check could not run. It is not setuid: the daemon runs it as root.
 */
#include <security/pam_appl.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <unistd.h>

#define SERVICE_NAME "unlatch"
#define SERVICE_PATH "/etc/pam.d/" SERVICE_NAME
#define MAX_PASSWORD_BYTES 1024

static int respond_to_prompts(int message_count, const struct pam_message **messages,
                              struct pam_response **responses, void *password) {
  *responses = calloc((size_t)message_count, sizeof **responses);
  if (*responses == NULL) {
    return PAM_BUF_ERR;
  }
  for (int index = 0; index < message_count; index++) {
    if (messages[index]->msg_style == PAM_PROMPT_ECHO_OFF) {
      (*responses)[index].resp = strdup(password);
    }
  }
  return PAM_SUCCESS;
}

int main(int argc, char **argv) {
  if (argc != 2) {
    fputs("usage: verify-password USER < PASSWORD\n", stderr);
    return EXIT_FAILURE;
  }
  /* Without this file PAM uses the service `other`, which may reject a correct password. */
  if (access(SERVICE_PATH, R_OK) != 0) {
    perror(SERVICE_PATH);
    return EXIT_FAILURE;
  }

  char password[MAX_PASSWORD_BYTES + 1];
  size_t password_length = fread(password, 1, MAX_PASSWORD_BYTES, stdin);
  password[password_length] = '\0';

  const struct pam_conv conversation = {.conv = respond_to_prompts, .appdata_ptr = password};
  pam_handle_t *pamh = NULL;
  int status = pam_start(SERVICE_NAME, argv[1], &conversation, &pamh);
  if (status == PAM_SUCCESS) {
    status = pam_authenticate(pamh, PAM_DISALLOW_NULL_AUTHTOK);
    pam_end(pamh, status);
  }

  if (status != PAM_SUCCESS && status != PAM_AUTH_ERR) {
    fprintf(stderr, "PAM service %s failed: %s\n", SERVICE_NAME, pam_strerror(NULL, status));
    return EXIT_FAILURE;
  }
  puts(status == PAM_SUCCESS ? "valid" : "invalid");
  return EXIT_SUCCESS;
}
