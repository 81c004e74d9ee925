# Compiler settings and the rules for the C++ files under the current directory.

CXX := x86_64-w64-mingw32-g++-posix
WINDRES := x86_64-w64-mingw32-windres
OBJECT_DIRECTORY := $(OUTPUT_DIRECTORY)/objects

# With -idirafter, only the headers that the compiler lacks come from
# MINGW_HEADERS_DIRECTORY.
CXXFLAGS := -std=c++20 -O2 -Wall -Wextra -Wpedantic -Wshadow -Werror \
  -fstack-protector-strong -ffunction-sections \
  -D_WIN32_WINNT=0x0A00 -DUNICODE -DWIN32_LEAN_AND_MEAN \
  -I$(REPOSITORY_DIRECTORY)/companion/windows -idirafter "$(MINGW_HEADERS_DIRECTORY)"
# Static, because LogonUI would not find the compiler's runtime DLLs.
LDFLAGS := -static -s -fstack-protector-strong \
  -Wl,--fatal-warnings,--gc-sections,--dynamicbase,--high-entropy-va,--nxcompat

# Returns the object files of the C++ files in the directories $(1).
get_objects = $(patsubst %.cpp,$(OBJECT_DIRECTORY)/%.o,$(wildcard $(addsuffix /*.cpp,$(1))))

$(OBJECT_DIRECTORY)/%.o: %.cpp | check-headers
	@mkdir -p $(@D)
	$(CXX) $(CXXFLAGS) -MMD -MP -c -o $@ $<

.PHONY: check-headers
check-headers:
	@test -f "$(MINGW_HEADERS_DIRECTORY)/credentialprovider.h" || { echo "MINGW_HEADERS_DIRECTORY must be a directory with credentialprovider.h, but is '$(MINGW_HEADERS_DIRECTORY)'" >&2; exit 1; }

-include $(wildcard $(OBJECT_DIRECTORY)/*/*.d)
