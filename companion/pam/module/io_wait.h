#pragma once

#include <stdbool.h>
#include <stdint.h>

#define NO_FD (-1)

int64_t get_monotonic_ms(void);

/*
 * True once `fd` is readable. False at `deadline_ms`, on input at `interrupt_fd`, or if `fd` is
 * NO_FD. With a deadline in the past it checks once and does not block.
 */
bool wait_until_readable(int fd, int interrupt_fd, int64_t deadline_ms);
