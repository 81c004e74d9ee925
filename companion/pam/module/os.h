/* The functions that differ between Linux (os_linux.c) and macOS (os_macos.c). */
#pragma once

#include <stdbool.h>
#include <stddef.h>
#include <sys/types.h>

/* Zeroes `size` bytes; the compiler cannot remove the call. */
void wipe_memory(void *memory, size_t size);

/* Returns a non-blocking, close-on-exec Unix stream socket, or -1. */
int create_unix_socket(void);

/* Like send(2), but a closed peer causes EPIPE instead of SIGPIPE. */
ssize_t send_without_sigpipe(int socket_fd, const void *bytes, size_t length);

bool is_peer_root(int socket_fd);

/*
 * Copies the host program's arguments to `buffer`, each terminated by NUL, and returns the byte
 * count. The last argument has no terminator if `capacity` truncated it.
 */
size_t read_process_arguments(char *buffer, size_t capacity);

char **get_process_environment(void);

/* False only if this process can read the password hash of `user` and the hash is not empty. */
bool may_have_empty_password(const char *user);
