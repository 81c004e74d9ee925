#include "frame.h"

#include <stdio.h>
#include <string.h>

void add_field(struct frame *frame, const char *name, const char *value) {
  if (value == NULL || value[0] == '\0') {
    return;
  }
  size_t capacity = sizeof frame->payload - frame->length;
  int field_length = snprintf(frame->payload + frame->length, capacity, "%s=%s", name, value);
  if (field_length < 0 || (size_t)field_length >= capacity) {
    frame->has_overflowed = true;
    return;
  }
  frame->length += (size_t)field_length + 1;
}

const char *get_field(const struct frame *frame, const char *name) {
  size_t name_length = strlen(name);
  const char *end = frame->payload + frame->length;
  for (const char *field = frame->payload; field < end; field += strlen(field) + 1) {
    if (strncmp(field, name, name_length) == 0 && field[name_length] == '=') {
      return field + name_length + 1;
    }
  }
  return NULL;
}

bool has_field_value(const struct frame *frame, const char *name, const char *expected_value) {
  const char *value = get_field(frame, name);
  return value != NULL && strcmp(value, expected_value) == 0;
}
