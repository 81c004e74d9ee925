#include "environment.h"

#include "os.h"

#include <string.h>

const char *get_environment_value(const char *name) {
  size_t name_length = strlen(name);
  for (char **entry = get_process_environment(); entry != NULL && *entry != NULL; entry++) {
    if (strncmp(*entry, name, name_length) == 0 && (*entry)[name_length] == '=') {
      return *entry + name_length + 1;
    }
  }
  return "";
}
