/* Reads the environment directly because sudo interposes getenv(3) and hides its caller's
 * variables. */
#pragma once

/* Returns an empty string if `name` is not set. */
const char *get_environment_value(const char *name);
