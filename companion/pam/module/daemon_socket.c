#include "daemon_socket.h"

#include "os.h"

#include <arpa/inet.h>
#include <pwd.h>
#include <stdint.h>
#include <stdio.h>
#include <sys/socket.h>
#include <sys/un.h>
#include <unistd.h>

/* companion/src/platform/posix/posixPaths.ts has the same paths. */
#define SYSTEM_SOCKET_PATH "/var/run/unlatch/system.sock"
#define USER_SOCKET_PATH_FORMAT "/var/run/unlatch/user-%u.sock"

#define PASSWD_BUFFER_BYTES 4096

static const struct sockaddr_un SYSTEM_ADDRESS = {.sun_family = AF_UNIX,
                                                  .sun_path = SYSTEM_SOCKET_PATH};

static struct sockaddr_un get_user_address(uid_t uid) {
  struct sockaddr_un address = {.sun_family = AF_UNIX};
  snprintf(address.sun_path, sizeof address.sun_path, USER_SOCKET_PATH_FORMAT, uid);
  return address;
}

bool is_user_paired(const char *user) {
  char buffer[PASSWD_BUFFER_BYTES];
  struct passwd entry;
  struct passwd *account = NULL;
  if (getpwnam_r(user, &entry, buffer, sizeof buffer, &account) != 0 || account == NULL) {
    return false;
  }
  struct sockaddr_un address = get_user_address(account->pw_uid);
  return access(address.sun_path, F_OK) == 0;
}

/* A frame fits in the buffer of a new socket, so a partial write is a failure. */
static bool send_bytes(int socket_fd, const void *bytes, size_t length) {
  return send_without_sigpipe(socket_fd, bytes, length) == (ssize_t)length;
}

int send_request(const struct frame *request) {
  if (request->has_overflowed) {
    return NO_FD;
  }
  int socket_fd = create_unix_socket();
  if (socket_fd < 0) {
    return NO_FD;
  }
  struct sockaddr_un address = geteuid() == 0 ? SYSTEM_ADDRESS : get_user_address(geteuid());
  uint32_t length_prefix = htonl((uint32_t)request->length);
  bool is_sent = connect(socket_fd, (struct sockaddr *)&address, sizeof address) == 0 &&
                 is_peer_root(socket_fd) &&
                 send_bytes(socket_fd, &length_prefix, sizeof length_prefix) &&
                 send_bytes(socket_fd, request->payload, request->length);
  if (!is_sent) {
    close(socket_fd);
    return NO_FD;
  }
  return socket_fd;
}

static bool receive_bytes(int socket_fd, int interrupt_fd, int64_t deadline_ms, void *buffer,
                          size_t length) {
  size_t offset = 0;
  while (offset < length && wait_until_readable(socket_fd, interrupt_fd, deadline_ms)) {
    ssize_t byte_count = recv(socket_fd, (char *)buffer + offset, length - offset, 0);
    if (byte_count <= 0) {
      return false;
    }
    offset += (size_t)byte_count;
  }
  return offset == length;
}

bool receive_response(int socket_fd, int interrupt_fd, int timeout_ms, struct frame *response) {
  int64_t deadline_ms = get_monotonic_ms() + timeout_ms;
  response->length = 0;

  uint32_t length_prefix;
  if (!receive_bytes(socket_fd, interrupt_fd, deadline_ms, &length_prefix, sizeof length_prefix)) {
    return false;
  }
  size_t length = ntohl(length_prefix);
  if (length == 0 || length > sizeof response->payload ||
      !receive_bytes(socket_fd, interrupt_fd, deadline_ms, response->payload, length) ||
      response->payload[length - 1] != '\0') {
    return false;
  }
  response->length = length;
  return true;
}

void close_connection(int socket_fd) {
  if (socket_fd != NO_FD) {
    close(socket_fd);
  }
}
