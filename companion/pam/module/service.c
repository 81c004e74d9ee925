#include "service.h"

#include <stdbool.h>
#include <stdlib.h>
#include <string.h>
#include <sys/stat.h>

/* The 60 s lifetime of a request, plus the daemon's password check. */
#define RESULT_TIMEOUT_MS 65000
/* login(1) exits after 60 s, and the owner needs part of them to type the password. */
#define CONSOLE_RESULT_TIMEOUT_MS 30000

static const struct service_policy SUDO = {"sudo", TRIGGER_IMMEDIATE, RESULT_TIMEOUT_MS};
static const struct service_policy POLKIT = {"polkit", TRIGGER_IMMEDIATE, RESULT_TIMEOUT_MS};
static const struct service_policy CONSOLE_LOGIN = {"login", TRIGGER_IMMEDIATE,
                                                    CONSOLE_RESULT_TIMEOUT_MS};
static const struct service_policy GRAPHICAL_LOGIN = {"login", TRIGGER_EMPTY_PASSWORD,
                                                      RESULT_TIMEOUT_MS};
static const struct service_policy LOCK_SCREEN = {"lock", TRIGGER_EMPTY_PASSWORD,
                                                  RESULT_TIMEOUT_MS};
static const struct service_policy SYSTEM_PERMISSION = {"sysperm", TRIGGER_EMPTY_PASSWORD,
                                                        RESULT_TIMEOUT_MS};

static const struct {
  const char *name;
  const struct service_policy *policy;
} SERVICES[] = {
    {"sudo", &SUDO},
    {"sudo-i", &SUDO},
    {"polkit-1", &POLKIT},
    {"login", &CONSOLE_LOGIN},
    {"gdm-password", &GRAPHICAL_LOGIN},
    {"lightdm", &GRAPHICAL_LOGIN},
    {"sddm", &GRAPHICAL_LOGIN},
    {"cinnamon-screensaver", &LOCK_SCREEN},
    {"hyprlock", &LOCK_SCREEN},
    {"i3lock", &LOCK_SCREEN},
    {"kde", &LOCK_SCREEN},
    {"mate-screensaver", &LOCK_SCREEN},
    {"swaylock", &LOCK_SCREEN},
    {"xfce4-screensaver", &LOCK_SCREEN},
    {"xscreensaver", &LOCK_SCREEN},
    /* macOS */
    {"authorization", &SYSTEM_PERMISSION},
    {"screensaver", &LOCK_SCREEN},
};

/* GDM uses one service for the sign-in screen and for GNOME's lock screen. */
static bool is_gnome_lock_screen(const char *service_name) {
  return strcmp(service_name, "gdm-password") == 0 && getenv("GDM_SESSION_FOR_REAUTH") != NULL;
}

/* macOS uses one service for permission prompts and for the login window, where root owns the
 * console. */
static bool is_macos_login_window(const char *service_name) {
  struct stat console;
  return strcmp(service_name, "authorization") == 0 && stat("/dev/console", &console) == 0 &&
         console.st_uid == 0;
}

const struct service_policy *find_service_policy(const char *service_name) {
  if (is_gnome_lock_screen(service_name)) {
    return &LOCK_SCREEN;
  }
  if (is_macos_login_window(service_name)) {
    return &GRAPHICAL_LOGIN;
  }
  for (size_t index = 0; index < sizeof SERVICES / sizeof SERVICES[0]; index++) {
    if (strcmp(service_name, SERVICES[index].name) == 0) {
      return SERVICES[index].policy;
    }
  }
  return NULL;
}
