// Passes seeded random streams to ReadFrame in random chunks, and prints the number of results that
// differ from the expected ones.
#include <algorithm>
#include <cstdio>
#include <optional>
#include <random>
#include <stdexcept>

#include "common/framing.h"

namespace unlatch {
namespace {

constexpr uint32_t kSeed = 1;
constexpr int kRunCount = 2000;
constexpr uint32_t kMaxPayloadSize = 32 * 1024;

std::mt19937 generator(kSeed);

uint32_t GenerateDeclaredSize() {
  const uint32_t value = generator();
  const uint32_t sizes[] = {0, kMaxPayloadSize, kMaxPayloadSize + 1, value % kMaxPayloadSize,
                            value};
  return sizes[generator() % std::size(sizes)];
}

// Returns no value if ReadFrame throws.
std::optional<SecretBytes> ReadInRandomChunks(std::string_view stream) {
  try {
    return ReadFrame([&](size_t max_size) {
      const std::string_view chunk = stream.substr(0, 1 + generator() % max_size);
      if (chunk.empty()) {
        throw std::runtime_error("end of stream");
      }
      stream.remove_prefix(chunk.size());
      return SecretBytes(chunk.begin(), chunk.end());
    });
  } catch (const std::exception&) {
    return std::nullopt;
  }
}

bool CheckRandomStream() {
  const uint32_t declared_size = GenerateDeclaredSize();
  SecretBytes body(generator() % (2 * kMaxPayloadSize));
  std::ranges::generate(body, [] { return static_cast<char>(generator()); });
  SecretBytes stream;
  AppendUint32(stream, declared_size);
  AppendBytes(stream, GetView(body));

  std::optional<SecretBytes> expected_payload;
  if (declared_size <= kMaxPayloadSize && declared_size <= body.size()) {
    expected_payload.emplace(body.begin(), body.begin() + declared_size);
  }
  return ReadInRandomChunks(GetView(stream)) == expected_payload;
}

}  // namespace
}  // namespace unlatch

int main() {
  int mismatch_count = 0;
  for (int run_index = 0; run_index < unlatch::kRunCount; ++run_index) {
    if (!unlatch::CheckRandomStream()) {
      ++mismatch_count;
    }
  }
  std::printf("mismatch_count=%d\n", mismatch_count);
}
