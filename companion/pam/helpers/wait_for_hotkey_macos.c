/*
 * Prints one line and exits when Control and Option are held together. Exits silently when
 * standard input closes. It samples the modifier flags because an event tap needs the Input
 * Monitoring permission and receives no keys while a password field has the focus.
 */
#include <CoreGraphics/CoreGraphics.h>
#include <poll.h>
#include <stdio.h>
#include <stdlib.h>
#include <unistd.h>

#define SAMPLE_INTERVAL_MS 30

int main(void) {
  const CGEventFlags hotkey_mask = kCGEventFlagMaskControl | kCGEventFlagMaskAlternate;
  struct pollfd standard_input = {.fd = STDIN_FILENO, .events = POLLIN};

  while (poll(&standard_input, 1, SAMPLE_INTERVAL_MS) == 0) {
    CGEventFlags flags = CGEventSourceFlagsState(kCGEventSourceStateHIDSystemState);
    if ((flags & hotkey_mask) == hotkey_mask) {
      puts("pressed");
      break;
    }
  }
  return EXIT_SUCCESS;
}
