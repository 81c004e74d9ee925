#include "io_wait.h"

#include <errno.h>
#include <sys/select.h>
#include <time.h>

int64_t get_monotonic_ms(void) {
  struct timespec now;
  clock_gettime(CLOCK_MONOTONIC, &now);
  return (int64_t)now.tv_sec * 1000 + now.tv_nsec / 1000000;
}

static struct timeval get_remaining_time(int64_t deadline_ms) {
  int64_t now_ms = get_monotonic_ms();
  int remaining_ms = deadline_ms > now_ms ? (int)(deadline_ms - now_ms) : 0;
  return (struct timeval){.tv_sec = remaining_ms / 1000, .tv_usec = remaining_ms % 1000 * 1000};
}

/* Uses select(2) because poll(2) on macOS does not support /dev/tty. */
bool wait_until_readable(int fd, int interrupt_fd, int64_t deadline_ms) {
  int max_fd = fd > interrupt_fd ? fd : interrupt_fd;
  if (fd == NO_FD || max_fd >= FD_SETSIZE) {
    return false;
  }
  fd_set readable_fds;
  int readable_count;
  do {
    FD_ZERO(&readable_fds);
    FD_SET(fd, &readable_fds);
    if (interrupt_fd != NO_FD) {
      FD_SET(interrupt_fd, &readable_fds);
    }
    struct timeval timeout = get_remaining_time(deadline_ms);
    readable_count = select(max_fd + 1, &readable_fds, NULL, NULL, &timeout);
  } while (readable_count < 0 && errno == EINTR);
  return readable_count > 0 && FD_ISSET(fd, &readable_fds);
}
