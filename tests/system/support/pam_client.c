/*
 * Usage: PAM_SERVICE=NAME PAM_USER=NAME [PAM_RHOST=NAME] [ATTEMPT_COUNT=N] pam-client [ARGUMENT...]
 *
 * A PAM application for tests and benchmarks. It prints each message, answers each prompt with a
 * line of standard input, and prints the status and duration of each pam_authenticate call. Only
 * the module reads the arguments, as it reads sudo's.
 */
#include <crypt.h>
#include <security/pam_appl.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <time.h>

static int hash_count;

/* Interposes the function with which pam_unix hashes a password, in order to count the calls. */
char *crypt_r(const char *password, const char *setting, struct crypt_data *data) {
  hash_count++;
  return crypt_rn(password, setting, data, sizeof *data);
}

/* Linux-PAM's modules send one message in each call. */
static int respond_to_message(int message_count, const struct pam_message **messages,
                              struct pam_response **responses, void *application_data) {
  (void)message_count;
  (void)application_data;
  puts(messages[0]->msg);
  char line[16384] = "";
  if (messages[0]->msg_style == PAM_PROMPT_ECHO_OFF && fgets(line, sizeof line, stdin) == NULL) {
    return PAM_CONV_ERR;
  }
  *responses = calloc(1, sizeof **responses);
  (*responses)->resp = strndup(line, strcspn(line, "\n"));
  return PAM_SUCCESS;
}

static void skip_fail_delay(int status, unsigned delay_us, void *application_data) {
  (void)status;
  (void)delay_us;
  (void)application_data;
}

static double get_monotonic_ms(void) {
  struct timespec now;
  clock_gettime(CLOCK_MONOTONIC, &now);
  return (double)now.tv_sec * 1e3 + (double)now.tv_nsec / 1e6;
}

int main(void) {
  setlinebuf(stdout);
  const struct pam_conv conversation = {.conv = respond_to_message};
  pam_handle_t *pamh = NULL;
  int status = pam_start(getenv("PAM_SERVICE"), getenv("PAM_USER"), &conversation, &pamh);
  if (status != PAM_SUCCESS) {
    return EXIT_FAILURE;
  }
  pam_set_item(pamh, PAM_RHOST, getenv("PAM_RHOST"));
  pam_set_item(pamh, PAM_FAIL_DELAY, skip_fail_delay);

  int attempt_count = getenv("ATTEMPT_COUNT") == NULL ? 1 : atoi(getenv("ATTEMPT_COUNT"));
  for (int attempt_index = 0; attempt_index < attempt_count; attempt_index++) {
    double start_ms = get_monotonic_ms();
    status = pam_authenticate(pamh, 0);
    double duration_ms = get_monotonic_ms() - start_ms;
    if (status == PAM_SUCCESS) {
      status = pam_setcred(pamh, PAM_ESTABLISH_CRED);
    }
    printf("status=%s duration_ms=%.3f\n", status == PAM_SUCCESS ? "success" : "failure",
           duration_ms);
  }
  pam_end(pamh, status);
  printf("hash_count=%d\n", hash_count);
  return EXIT_SUCCESS;
}
