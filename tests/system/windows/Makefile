# Cross-compiles the test host, which stands in for LogonUI.

REPOSITORY_DIRECTORY := ../../..
OUTPUT_DIRECTORY ?= $(REPOSITORY_DIRECTORY)/build/windows-host
.DEFAULT_GOAL := $(OUTPUT_DIRECTORY)/provider-host.exe

include $(REPOSITORY_DIRECTORY)/companion/windows/toolchain.mk

$(OUTPUT_DIRECTORY)/provider-host.exe: $(call get_objects,host)
	$(CXX) $(LDFLAGS) -o $@ $^ -ldbghelp -lgdi32 -lole32 -lshlwapi
