#include "terminal.h"

#include "io_wait.h"

#include <fcntl.h>
#include <unistd.h>

static bool apply_password_settings(int fd, struct termios settings) {
  settings.c_iflag |= ICRNL;
  settings.c_lflag |= ICANON;
  /* sudo blocks SIGINT during authentication, so Ctrl+C is read as a line delimiter instead. */
  settings.c_lflag &= ~(tcflag_t)(ECHO | ISIG);
  settings.c_cc[VEOL] = settings.c_cc[VINTR];
  return tcsetattr(fd, TCSANOW, &settings) == 0;
}

struct terminal open_terminal(void) {
  struct terminal terminal = {.fd = NO_FD};
  int fd = open("/dev/tty", O_RDONLY | O_NONBLOCK | O_CLOEXEC);
  if (fd < 0) {
    return terminal;
  }
  bool is_foreground = tcgetpgrp(fd) == getpgrp();
  if (is_foreground && tcgetattr(fd, &terminal.original_settings) == 0 &&
      apply_password_settings(fd, terminal.original_settings)) {
    terminal.fd = fd;
  } else {
    close(fd);
  }
  return terminal;
}

bool has_terminal_line(const struct terminal *terminal) {
  return wait_until_readable(terminal->fd, NO_FD, get_monotonic_ms());
}

bool read_terminal_password(const struct terminal *terminal, char *password, size_t capacity) {
  if (!has_terminal_line(terminal)) {
    return false;
  }
  ssize_t length = read(terminal->fd, password, capacity);
  if (length <= 1 || password[length - 1] != '\n') {
    return false;
  }
  password[length - 1] = '\0';
  return true;
}

void close_terminal(const struct terminal *terminal) {
  if (terminal->fd == NO_FD) {
    return;
  }
  tcflush(terminal->fd, TCIFLUSH);
  tcsetattr(terminal->fd, TCSANOW, &terminal->original_settings);
  close(terminal->fd);
}
