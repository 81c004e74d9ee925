// Buffers that are zeroed when they are freed. They are vectors because a string keeps short
// contents inline, where its allocator cannot wipe them.
#pragma once

#include <windows.h>

#include <memory>
#include <string_view>
#include <vector>

namespace unlatch {

template <typename T>
struct WipingAllocator {
  using value_type = T;

  T* allocate(size_t count) { return std::allocator<T>().allocate(count); }

  void deallocate(T* elements, size_t count) {
    SecureZeroMemory(elements, count * sizeof(T));
    std::allocator<T>().deallocate(elements, count);
  }

  bool operator==(const WipingAllocator&) const = default;
};

template <typename T>
using SecretBuffer = std::vector<T, WipingAllocator<T>>;

using SecretBytes = SecretBuffer<char>;

// UTF-16, without a terminating NUL.
using SecretText = SecretBuffer<wchar_t>;

template <typename T>
std::basic_string_view<T> GetView(const SecretBuffer<T>& buffer) {
  return {buffer.data(), buffer.size()};
}

inline void AppendBytes(SecretBytes& destination, std::string_view bytes) {
  destination.insert(destination.end(), bytes.begin(), bytes.end());
}

}  // namespace unlatch
