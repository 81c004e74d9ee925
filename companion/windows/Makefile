# Cross-compiles the Windows programs and assembles the directory that is copied
# to C:\Program Files. docs/windows.md describes the two required variables.

REPOSITORY_DIRECTORY := ../..
OUTPUT_DIRECTORY ?= $(REPOSITORY_DIRECTORY)/build/windows
# The output of `npm run build:companion`.
COMPANION_DIRECTORY ?= $(REPOSITORY_DIRECTORY)/build/companion
PACKAGE_DIRECTORY := $(OUTPUT_DIRECTORY)/Unlatch
CONFIG_DIRECTORY := ../config/windows

PROVIDER := $(OUTPUT_DIRECTORY)/unlatch-provider.dll
SERVICE := $(OUTPUT_DIRECTORY)/unlatch-service.exe
ACCOUNT_HELPER := $(OUTPUT_DIRECTORY)/unlatch-account.exe

.PHONY: package
package: $(PROVIDER) $(SERVICE) $(ACCOUNT_HELPER)
	@test -f "$(WINDOWS_NODE)" || { echo "WINDOWS_NODE must be the path of node.exe, but is '$(WINDOWS_NODE)'" >&2; exit 1; }
	@test -f "$(COMPANION_DIRECTORY)/unlatch.js" || { echo "$(COMPANION_DIRECTORY) has no unlatch.js; run npm run build:companion" >&2; exit 1; }
	rm -rf $(PACKAGE_DIRECTORY)
	cp -R $(COMPANION_DIRECTORY) $(PACKAGE_DIRECTORY)
	cp $^ $(CONFIG_DIRECTORY)/* $(PACKAGE_DIRECTORY)
	cp "$(WINDOWS_NODE)" $(PACKAGE_DIRECTORY)/node.exe

include toolchain.mk

$(PROVIDER): $(call get_objects,provider common) $(OBJECT_DIRECTORY)/resources.o provider/exports.def
	$(CXX) $(LDFLAGS) -shared -o $@ $^ -lcredui -lole32 -lsecur32 -lshlwapi -lwtsapi32

$(SERVICE): $(call get_objects,service common)
	$(CXX) $(LDFLAGS) -municode -o $@ $^ -lshlwapi

$(ACCOUNT_HELPER): $(call get_objects,account common)
	$(CXX) $(LDFLAGS) -municode -o $@ $^ -lnetapi32

$(OBJECT_DIRECTORY)/resources.o: provider/resources.rc provider/tile.bmp
	@mkdir -p $(@D)
	$(WINDRES) $< $@
