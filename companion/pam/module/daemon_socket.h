/* The client side of docs/local-socket.md. No function blocks past its timeout. */
#pragma once

#include "frame.h"
#include "io_wait.h"

/* True if the daemon has a socket for `user`. Does not wait for the daemon. */
bool is_user_paired(const char *user);

/* Connects to the daemon, checks that it runs as root and sends `request`. Returns the socket or
 * NO_FD. */
int send_request(const struct frame *request);

/*
 * Reads one frame. Returns false, with `response` empty, on a timeout, a disconnect, a malformed
 * frame or input on `interrupt_fd`, which may be NO_FD.
 */
bool receive_response(int socket_fd, int interrupt_fd, int timeout_ms, struct frame *response);

/* Cancels the operation if it is in progress. Accepts NO_FD. */
void close_connection(int socket_fd);
