#pragma once

#include <windows.h>

namespace unlatch {

// {4A9E6062-10B0-4CDF-AEBD-42A8BEB59EC2}, as in companion/config/windows.
inline constexpr CLSID kProviderClassId = {
    0x4a9e6062, 0x10b0, 0x4cdf, {0xae, 0xbd, 0x42, 0xa8, 0xbe, 0xb5, 0x9e, 0xc2}};

}  // namespace unlatch
