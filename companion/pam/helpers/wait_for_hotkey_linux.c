/*
 * Prints one line and exits when Ctrl and Alt are held together. Exits silently when standard
 * input closes. It reads evdev, so it works on the console, X11 and Wayland, also during a grab.
 */
#include <fcntl.h>
#include <glob.h>
#include <linux/input.h>
#include <poll.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <unistd.h>

#define MAX_FD_COUNT 256
#define STDIN_INDEX 0
#define FIRST_DEVICE_INDEX 1

static bool is_key_down[KEY_CNT];

/* Appends the event devices to `fds` and returns the new length. */
static nfds_t open_event_devices(struct pollfd *fds, nfds_t fd_count) {
  glob_t paths;
  if (glob("/dev/input/event*", 0, NULL, &paths) != 0) {
    return fd_count;
  }
  for (size_t index = 0; index < paths.gl_pathc && fd_count < MAX_FD_COUNT; index++) {
    /* poll(2) ignores the negative descriptor of a device that failed to open. */
    int fd = open(paths.gl_pathv[index], O_RDONLY | O_NONBLOCK);
    fds[fd_count++] = (struct pollfd){.fd = fd, .events = POLLIN};
  }
  globfree(&paths);
  return fd_count;
}

/* Updates `is_key_down` from one event, or closes `device` if it was unplugged. */
static void read_event(struct pollfd *device) {
  struct input_event event;
  if (read(device->fd, &event, sizeof event) != (ssize_t)sizeof event) {
    close(device->fd);
    device->fd = -1;
  } else if (event.type == EV_KEY && event.code < KEY_CNT) {
    is_key_down[event.code] = event.value != 0;
  }
}

static bool is_hotkey_down(void) {
  return (is_key_down[KEY_LEFTCTRL] || is_key_down[KEY_RIGHTCTRL]) &&
         (is_key_down[KEY_LEFTALT] || is_key_down[KEY_RIGHTALT]);
}

int main(void) {
  struct pollfd fds[MAX_FD_COUNT] = {[STDIN_INDEX] = {.fd = STDIN_FILENO, .events = POLLIN}};
  nfds_t fd_count = open_event_devices(fds, FIRST_DEVICE_INDEX);

  while (poll(fds, fd_count, -1) > 0 && fds[STDIN_INDEX].revents == 0) {
    for (nfds_t index = FIRST_DEVICE_INDEX; index < fd_count; index++) {
      if (fds[index].revents != 0) {
        read_event(&fds[index]);
      }
    }
    if (is_hotkey_down()) {
      puts("pressed");
      break;
    }
  }
  return EXIT_SUCCESS;
}
