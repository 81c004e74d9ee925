/* Reads the controlling terminal while a request is pending, so that typing ends the wait. */
#pragma once

#include <stdbool.h>
#include <stddef.h>
#include <termios.h>

struct terminal {
  /* NO_FD if the terminal is not open. */
  int fd;
  struct termios original_settings;
};

/*
 * Turns off echo, and makes both Enter and Ctrl+C complete a line. `fd` is NO_FD unless the
 * process is in the foreground of a terminal.
 */
struct terminal open_terminal(void);

bool has_terminal_line(const struct terminal *terminal);

/* Consumes a completed line. True if it is not empty and Enter completed it. Does not block. */
bool read_terminal_password(const struct terminal *terminal, char *password, size_t capacity);

/* Discards unread input, which may be part of a password, and restores the settings. */
void close_terminal(const struct terminal *terminal);
