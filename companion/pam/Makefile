# Builds the PAM module and the daemon's helper programs for Linux or macOS.

OUTPUT_DIRECTORY ?= ../../build/pam
CFLAGS ?= -O2 -D_FORTIFY_SOURCE=2
REQUIRED_FLAGS = -std=c11 -fPIC -fstack-protector-strong -fvisibility=hidden \
	-Werror -Wall -Wextra -Wconversion -Wformat=2 -Wshadow -Wvla

ifeq ($(shell uname -s),Darwin)
OS = macos
MODULE_FLAGS = -bundle
HOTKEY_LIBRARIES = -framework CoreGraphics
else
OS = linux
REQUIRED_FLAGS += -D_GNU_SOURCE -Wl,-z,relro,-z,now
MODULE_FLAGS = -shared
endif

COMPILE = $(CC) $(REQUIRED_FLAGS) $(CFLAGS) $(LDFLAGS) -o $@
MODULE_SOURCES = $(filter-out module/os_%.c,$(wildcard module/*.c)) module/os_$(OS).c

.PHONY: all
all: $(addprefix $(OUTPUT_DIRECTORY)/,pam_unlatch.so verify-password wait-for-hotkey)

$(OUTPUT_DIRECTORY)/pam_unlatch.so: $(MODULE_SOURCES) $(wildcard module/*.h) | $(OUTPUT_DIRECTORY)
	$(COMPILE) $(MODULE_FLAGS) $(MODULE_SOURCES) -lpam

$(OUTPUT_DIRECTORY)/verify-password: helpers/verify_password.c | $(OUTPUT_DIRECTORY)
	$(COMPILE) $< -lpam

$(OUTPUT_DIRECTORY)/wait-for-hotkey: helpers/wait_for_hotkey_$(OS).c | $(OUTPUT_DIRECTORY)
	$(COMPILE) $< $(HOTKEY_LIBRARIES)

$(OUTPUT_DIRECTORY):
	mkdir -p $@
