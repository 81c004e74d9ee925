/* Describes the sudo process that loaded the module. */
#pragma once

#include <stdbool.h>

/* More than the 1,024 characters that the daemon keeps, at up to 4 bytes each. */
#define MAX_COMMAND_BYTES 4200

struct sudo_invocation {
  char command[MAX_COMMAND_BYTES];
  /* --askpass, --non-interactive or --stdin: the caller has decided where the password comes from.
   */
  bool has_password_option;
};

void read_sudo_invocation(struct sudo_invocation *invocation);
