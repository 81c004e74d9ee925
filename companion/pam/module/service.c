#include "service.h"

#include <stdlib.h>
#include <string.h>
#include <sys/stat.h>
#include <unistd.h>

static const struct service_policy SUDO = {
    .kind = "sudo",
    .trigger = TRIGGER_IMMEDIATE,
    .prints_info_to_stdout = true,
};
static const struct service_policy POLKIT = {.kind = "polkit", .trigger = TRIGGER_IMMEDIATE};
static const struct service_policy CONSOLE_LOGIN = {
    .kind = "login",
    .trigger = TRIGGER_IMMEDIATE,
    .has_own_timeout = true,
};
static const struct service_policy GRAPHICAL_LOGIN = {
    .kind = "login",
    .trigger = TRIGGER_EMPTY_PASSWORD,
};
static const struct service_policy LOCK_SCREEN = {
    .kind = "lock",
    .trigger = TRIGGER_EMPTY_PASSWORD,
};
static const struct service_policy XSCREENSAVER = {
    .kind = "lock",
    .trigger = TRIGGER_EMPTY_PASSWORD,
    .has_modal_messages = true,
};
static const struct service_policy SYSTEM_PERMISSION = {
    .kind = "sysperm",
    .trigger = TRIGGER_EMPTY_PASSWORD,
};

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
    {"xscreensaver", &XSCREENSAVER},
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
      const struct service_policy *policy = SERVICES[index].policy;
      /* sudo, polkit and login(1) run as root. Any other caller of their services is a locker. */
      return policy->trigger == TRIGGER_IMMEDIATE && geteuid() != 0 ? &LOCK_SCREEN : policy;
    }
  }
  return NULL;
}
