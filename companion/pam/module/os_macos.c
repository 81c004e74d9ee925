#define __STDC_WANT_LIB_EXT1__ 1 /* Declares memset_s. */

#include "os.h"

#include <crt_externs.h>
#include <fcntl.h>
#include <string.h>
#include <sys/socket.h>
#include <unistd.h>

void wipe_memory(void *memory, size_t size) { memset_s(memory, size, 0, size); }

int create_unix_socket(void) {
  int socket_fd = socket(AF_UNIX, SOCK_STREAM, 0);
  if (socket_fd < 0) {
    return -1;
  }
  const int is_enabled = 1;
  if (fcntl(socket_fd, F_SETFD, FD_CLOEXEC) < 0 || fcntl(socket_fd, F_SETFL, O_NONBLOCK) < 0 ||
      setsockopt(socket_fd, SOL_SOCKET, SO_NOSIGPIPE, &is_enabled, sizeof is_enabled) < 0) {
    close(socket_fd);
    return -1;
  }
  return socket_fd;
}

/* create_unix_socket has set SO_NOSIGPIPE on `socket_fd`. */
ssize_t send_without_sigpipe(int socket_fd, const void *bytes, size_t length) {
  return send(socket_fd, bytes, length, 0);
}

bool is_peer_root(int socket_fd) {
  uid_t uid;
  gid_t gid;
  return getpeereid(socket_fd, &uid, &gid) == 0 && uid == 0;
}

size_t read_process_arguments(char *buffer, size_t capacity) {
  size_t length = 0;
  for (char **argument = *_NSGetArgv(); *argument != NULL && length < capacity; argument++) {
    length += strlcpy(buffer + length, *argument, capacity - length) + 1;
  }
  return length < capacity ? length : capacity;
}

char **get_process_environment(void) { return *_NSGetEnviron(); }

/* Open Directory does not expose password hashes. */
bool may_have_empty_password(const char *user) {
  (void)user;
  return true;
}
