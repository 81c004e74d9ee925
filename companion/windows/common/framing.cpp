#include "common/framing.h"

#include <stdexcept>
#include <string>

namespace unlatch {
namespace {

constexpr size_t kMaxPayloadSize = 32 * 1024;

SecretBytes ReadBytes(const ChunkReader& read_chunk, size_t size) {
  SecretBytes bytes;
  while (bytes.size() < size) {
    AppendBytes(bytes, GetView(read_chunk(size - bytes.size())));
  }
  return bytes;
}

}  // namespace

void AppendUint32(SecretBytes& destination, uint32_t value) {
  for (const int shift : {24, 16, 8, 0}) {
    destination.push_back(static_cast<char>(value >> shift));
  }
}

uint32_t DecodeUint32(std::string_view bytes) {
  uint32_t value = 0;
  for (size_t index = 0; index < sizeof(value); ++index) {
    value = (value << 8) | static_cast<uint8_t>(bytes.at(index));
  }
  return value;
}

SecretBytes EncodeFrame(std::string_view payload) {
  SecretBytes frame;
  AppendUint32(frame, payload.size());
  AppendBytes(frame, payload);
  return frame;
}

SecretBytes ReadFrame(const ChunkReader& read_chunk) {
  const size_t payload_size = DecodeUint32(GetView(ReadBytes(read_chunk, sizeof(uint32_t))));
  if (payload_size > kMaxPayloadSize) {
    throw std::length_error("frame payload is " + std::to_string(payload_size) +
                            " bytes, maximum is " + std::to_string(kMaxPayloadSize));
  }
  return ReadBytes(read_chunk, payload_size);
}

}  // namespace unlatch
