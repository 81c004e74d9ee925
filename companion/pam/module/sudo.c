#include "sudo.h"

#include "environment.h"
#include "os.h"

#include <stdio.h>
#include <string.h>

#define SHORT_PASSWORD_OPTIONS "AnS"
#define SHORT_SHELL_OPTION "s"
#define SHORT_OPTIONS_WITH_VALUE "aCcDghpRrTtUu"
#define UNQUOTED_CHARACTERS                                                                        \
  "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789%+,-./:=@_"

/* The long forms of the options above. --login is listed because it is a prefix of --login-class.
 */
static const struct {
  const char *long_form;
  const char *short_form;
} OPTIONS[] = {
    {"--askpass", "-A"},
    {"--auth-type", "-a"},
    {"--chdir", "-D"},
    {"--chroot", "-R"},
    {"--close-from", "-C"},
    {"--command-timeout", "-T"},
    {"--group", "-g"},
    {"--host", "-h"},
    {"--login", "-i"},
    {"--login-class", "-c"},
    {"--non-interactive", "-n"},
    {"--other-user", "-U"},
    {"--prompt", "-p"},
    {"--role", "-r"},
    {"--shell", "-s"},
    {"--stdin", "-S"},
    {"--type", "-t"},
    {"--user", "-u"},
};

static const char *get_next_argument(const char *argument) {
  return argument + strlen(argument) + 1;
}

/* Accepts an abbreviation, as sudo does. Returns an empty string if OPTIONS has no match. */
static const char *find_short_form(const char *long_option) {
  size_t name_length = strcspn(long_option, "=");
  for (size_t index = 0; index < sizeof OPTIONS / sizeof OPTIONS[0]; index++) {
    if (strncmp(long_option, OPTIONS[index].long_form, name_length) == 0) {
      return OPTIONS[index].short_form;
    }
  }
  return "";
}

/* sudo accepts NAME=VALUE arguments between its options. */
static bool is_end_of_options(const char *argument) {
  bool is_assignment = argument[0] != '/' && strchr(argument, '=') != NULL;
  return strcmp(argument, "--") == 0 || (argument[0] != '-' && !is_assignment);
}

/* True if one of `short_options` precedes the command. getopt(3) would overwrite sudo's state. */
static bool has_option(const char *argument, const char *end, const char *short_options) {
  bool is_option_value = false;
  for (; argument < end; argument = get_next_argument(argument)) {
    if (is_option_value) {
      is_option_value = false;
    } else if (is_end_of_options(argument)) {
      return false;
    } else if (argument[0] == '-') {
      const char *group = argument[1] == '-' ? find_short_form(argument) : argument;
      /* In a group such as -Huadmin, the text after an option that has a value is that value. */
      size_t value_option_index = strcspn(group, SHORT_OPTIONS_WITH_VALUE);
      if (strcspn(group, short_options) < value_option_index) {
        return true;
      }
      is_option_value = value_option_index + 1 == strlen(group) && strchr(argument, '=') == NULL;
    }
  }
  return false;
}

/* The caller can set argv[0] to any text, so it only selects a constant. sudo ignores "lt-". */
static const char *get_program_name(const char *program_path) {
  const char *last_slash = strrchr(program_path, '/');
  const char *name = last_slash == NULL ? program_path : last_slash + 1;
  return strcmp(name, "sudoedit") == 0 || strcmp(name, "lt-sudoedit") == 0 ? "sudoedit" : "sudo";
}

static void append_text(struct sudo_invocation *invocation, const char *text) {
  size_t length = strlen(invocation->command);
  snprintf(invocation->command + length, sizeof invocation->command - length, "%s", text);
}

/* Quotes `word` as a POSIX shell requires. */
static void append_shell_word(struct sudo_invocation *invocation, const char *word) {
  if (word[0] != '\0' && strspn(word, UNQUOTED_CHARACTERS) == strlen(word)) {
    append_text(invocation, word);
    return;
  }
  append_text(invocation, "'");
  for (; *word != '\0'; word++) {
    const char character[] = {*word, '\0'};
    append_text(invocation, *word == '\'' ? "'\\''" : character);
  }
  append_text(invocation, "'");
}

void read_sudo_invocation(struct sudo_invocation *invocation) {
  char arguments[MAX_COMMAND_BYTES] = {0};
  const size_t capacity = sizeof arguments - 1;
  size_t byte_count = read_process_arguments(arguments, capacity);
  const char *end = arguments + byte_count;
  const char *argument = get_next_argument(arguments);
  invocation->has_password_option = has_option(argument, end, SHORT_PASSWORD_OPTIONS);

  invocation->command[0] = '\0';
  const char *shell = get_environment_value("SHELL");
  if (shell[0] != '\0' && has_option(argument, end, SHORT_SHELL_OPTION)) {
    append_text(invocation, "SHELL=");
    append_shell_word(invocation, shell);
    append_text(invocation, " ");
  }
  append_text(invocation, get_program_name(arguments));
  for (; argument < end; argument = get_next_argument(argument)) {
    append_text(invocation, " ");
    append_shell_word(invocation, argument);
  }
  if (byte_count == capacity) {
    append_text(invocation, "…");
  }
}
