/* The PAM services that may raise a request. Any other, such as sshd or su, never does. */
#pragma once

#include <stdbool.h>

enum trigger {
  /* The owner has just run a command, so the request is raised at once. */
  TRIGGER_IMMEDIATE,
  /*
   * The program may start PAM as soon as the screen locks, or only after a password was typed.
   * The module therefore prompts first, and raises the request for an empty password.
   */
  TRIGGER_EMPTY_PASSWORD,
};

struct service_policy {
  /* The `kind` field of the request. */
  const char *kind;
  enum trigger trigger;
  /* login(1) exits after 60 s, and the owner needs part of them to type the password. */
  bool has_own_timeout;
  /* xscreensaver blocks on a message until a key is pressed, which would delay the unlock. */
  bool has_modal_messages;
  /* Without a terminal, sudo writes PAM_TEXT_INFO into the standard output of its command. */
  bool prints_info_to_stdout;
};

/* Returns NULL if `service_name` is not supported. */
const struct service_policy *find_service_policy(const char *service_name);
