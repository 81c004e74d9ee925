// Frames of a 4-byte big-endian length and a payload, as in protocol/src/framing.ts.
#pragma once

#include <cstdint>
#include <functional>
#include <string_view>

#include "common/secret.h"

namespace unlatch {

// Returns between 1 and `max_size` bytes of a stream, or throws.
using ChunkReader = std::function<SecretBytes(size_t max_size)>;

void AppendUint32(SecretBytes& destination, uint32_t value);

// Decodes the first four bytes of `bytes`.
uint32_t DecodeUint32(std::string_view bytes);

SecretBytes EncodeFrame(std::string_view payload);

// Returns the next payload. Throws std::length_error if it is oversized.
SecretBytes ReadFrame(const ChunkReader& read_chunk);

}  // namespace unlatch
