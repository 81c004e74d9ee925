// The frames on the daemon's standard input and output. A payload is one byte of FrameType, a
// big-endian 32-bit connection id, and data. companion/src/platform/windows/serviceFrames.ts is the
// daemon's side.
#pragma once

#include <cstdint>
#include <string_view>

#include "common/framing.h"

namespace unlatch {

enum class FrameType : char {
  // To the daemon: a client connected. The data is its role.
  kOpen = 1,
  kData = 2,
  kClose = 3,
  // To the daemon: the computer is about to suspend. The connection id is 0.
  kSuspend = 4,
};

struct ServiceFrame {
  FrameType type;
  uint32_t connection_id = 0;
  std::string_view data = {};
};

inline SecretBytes EncodeServiceFrame(const ServiceFrame& frame) {
  SecretBytes payload = {static_cast<char>(frame.type)};
  AppendUint32(payload, frame.connection_id);
  AppendBytes(payload, frame.data);
  return EncodeFrame(GetView(payload));
}

// The result refers to `payload`. Throws std::out_of_range if it is truncated.
inline ServiceFrame ParseServiceFrame(std::string_view payload) {
  constexpr size_t kConnectionIdOffset = 1;
  constexpr size_t kDataOffset = 5;
  return {static_cast<FrameType>(payload.at(0)), DecodeUint32(payload.substr(kConnectionIdOffset)),
          payload.substr(kDataOffset)};
}

}  // namespace unlatch
