#include "os.h"

#include <fcntl.h>
#include <shadow.h>
#include <string.h>
#include <sys/socket.h>
#include <unistd.h>

#define SHADOW_BUFFER_BYTES 4096

void wipe_memory(void *memory, size_t size) { explicit_bzero(memory, size); }

int create_unix_socket(void) {
  return socket(AF_UNIX, SOCK_STREAM | SOCK_NONBLOCK | SOCK_CLOEXEC, 0);
}

ssize_t send_without_sigpipe(int socket_fd, const void *bytes, size_t length) {
  return send(socket_fd, bytes, length, MSG_NOSIGNAL);
}

bool is_peer_root(int socket_fd) {
  struct ucred peer;
  socklen_t peer_size = sizeof peer;
  return getsockopt(socket_fd, SOL_SOCKET, SO_PEERCRED, &peer, &peer_size) == 0 && peer.uid == 0;
}

size_t read_process_arguments(char *buffer, size_t capacity) {
  int fd = open("/proc/self/cmdline", O_RDONLY | O_CLOEXEC);
  if (fd < 0) {
    return 0;
  }
  ssize_t byte_count = read(fd, buffer, capacity);
  close(fd);
  return byte_count < 0 ? 0 : (size_t)byte_count;
}

char **get_process_environment(void) { return environ; }

bool may_have_empty_password(const char *user) {
  char buffer[SHADOW_BUFFER_BYTES];
  struct spwd entry;
  struct spwd *account = NULL;
  bool has_hash = getspnam_r(user, &entry, buffer, sizeof buffer, &account) == 0 &&
                  account != NULL && account->sp_pwdp[0] != '\0';
  wipe_memory(buffer, sizeof buffer);
  return !has_hash;
}
