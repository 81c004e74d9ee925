/* The payload of a local socket frame: `name=value` fields, each terminated by NUL. */
#pragma once

#include <stdbool.h>
#include <stddef.h>

#define MAX_PAYLOAD_BYTES 8192

struct frame {
  char payload[MAX_PAYLOAD_BYTES];
  size_t length;
  /* A field did not fit, so the frame must not be sent. */
  bool has_overflowed;
};

/* Does nothing if `value` is NULL or empty. */
void add_field(struct frame *frame, const char *name, const char *value);

/* Returns a pointer into `frame`, or NULL if it has no field `name`. */
const char *get_field(const struct frame *frame, const char *name);

bool has_field_value(const struct frame *frame, const char *name, const char *expected_value);
