# Cross-compiles the test host, which stands in for LogonUI, and the fuzzer.

REPOSITORY_DIRECTORY := ../../..
OUTPUT_DIRECTORY ?= $(REPOSITORY_DIRECTORY)/build/windows-host
.DEFAULT_GOAL := all

include $(REPOSITORY_DIRECTORY)/companion/windows/toolchain.mk

vpath common/%.cpp $(REPOSITORY_DIRECTORY)/companion/windows

.PHONY: all
all: $(OUTPUT_DIRECTORY)/provider-host.exe $(OUTPUT_DIRECTORY)/framing-fuzzer.exe

$(OUTPUT_DIRECTORY)/provider-host.exe: $(call get_objects,host)
	$(CXX) $(LDFLAGS) -o $@ $^ -ldbghelp -lgdi32 -lole32 -lshlwapi

$(OUTPUT_DIRECTORY)/framing-fuzzer.exe: $(call get_objects,fuzz) $(OBJECT_DIRECTORY)/common/framing.o
	$(CXX) $(LDFLAGS) -o $@ $^
