#include "sudo.h"

#include "os.h"

#include <stdio.h>
#include <string.h>

#define SHORT_PASSWORD_OPTIONS "AnS"
#define SHORT_OPTIONS_WITH_VALUE "aCcDghpRrTtUu"

static const char *get_next_argument(const char *argument) {
  return argument + strlen(argument) + 1;
}

static bool is_long_password_option(const char *argument) {
  return strcmp(argument, "--askpass") == 0 || strcmp(argument, "--non-interactive") == 0 ||
         strcmp(argument, "--stdin") == 0;
}

/* Scans the options before the command. getopt(3) would overwrite the host program's state. */
static bool has_password_option(const char *argument, const char *end) {
  bool is_option_value = false;
  for (; argument < end; argument = get_next_argument(argument)) {
    if (is_option_value) {
      is_option_value = false;
    } else if (argument[0] != '-' || strcmp(argument, "--") == 0) {
      return false;
    } else if (is_long_password_option(argument)) {
      return true;
    } else if (argument[1] != '-') {
      /* In a group such as -Huadmin, the text after an option that has a value is that value. */
      size_t value_option_index = strcspn(argument, SHORT_OPTIONS_WITH_VALUE);
      if (strcspn(argument, SHORT_PASSWORD_OPTIONS) < value_option_index) {
        return true;
      }
      is_option_value = value_option_index + 1 == strlen(argument);
    }
  }
  return false;
}

void read_sudo_invocation(struct sudo_invocation *invocation) {
  char arguments[MAX_COMMAND_BYTES] = {0};
  const char *end = arguments + read_process_arguments(arguments, sizeof arguments - 1);
  /* The caller can set argv[0] to any text, so the command starts with a constant instead. */
  const char *argument = get_next_argument(arguments);
  invocation->has_password_option = has_password_option(argument, end);

  strcpy(invocation->command, "sudo");
  for (; argument < end; argument = get_next_argument(argument)) {
    size_t length = strlen(invocation->command);
    snprintf(invocation->command + length, sizeof invocation->command - length, " %s", argument);
  }
}
