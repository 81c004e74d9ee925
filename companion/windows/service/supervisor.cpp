#include "service/supervisor.h"

#include <algorithm>
#include <functional>
#include <thread>

#include "service/multiplexer.h"

namespace unlatch {
namespace {

constexpr DWORD kExitTimeoutMs = 5000;
constexpr DWORD kMinRestartDelayMs = 1000;
constexpr DWORD kMaxRestartDelayMs = 60000;

// Repeats `run_step` on a new thread until it throws, as every step does when the daemon exits. Any
// other failure ends the daemon, so that it is restarted.
std::jthread StartLoop(DaemonProcess& daemon, const ServiceLog& log,
                       std::function<void()> run_step) {
  return std::jthread([&daemon, &log, run_step] {
    try {
      while (true) {
        run_step();
      }
    } catch (const std::exception& error) {
      if (!WaitForSignal(daemon.GetExitSignal(), kExitTimeoutMs)) {
        log.WriteLine(error.what());
      }
      daemon.TerminateJob();
    }
  });
}

void WaitForSuspend(HANDLE suspend_event, HANDLE cancel_signal) {
  if (WaitForEither(cancel_signal, suspend_event, INFINITE) != suspend_event) {
    ThrowError(ERROR_OPERATION_ABORTED, "WaitForSuspend");
  }
  ResetEvent(suspend_event);
}

// Returns when the daemon has exited, by itself or because of `stop_event`.
void RunDaemon(const SupervisorOptions& options) {
  DaemonProcess daemon(options.daemon);
  const HANDLE exit_signal = daemon.GetExitSignal();
  Multiplexer multiplexer(daemon);

  const std::jthread accept_thread = StartLoop(daemon, options.log, [&] {
    multiplexer.AddClient(options.listener.AcceptClient(exit_signal));
  });
  const std::jthread output_thread =
      StartLoop(daemon, options.log, [&] { multiplexer.ForwardDaemonFrame(); });
  const std::jthread suspend_thread = StartLoop(daemon, options.log, [&] {
    WaitForSuspend(options.suspend_event, exit_signal);
    multiplexer.SendToDaemon({FrameType::kSuspend});
  });

  if (WaitForEither(exit_signal, options.stop_event, INFINITE) != exit_signal) {
    daemon.StopProcess(kExitTimeoutMs);
  }
  options.log.WriteLine("daemon exited with code " + std::to_string(daemon.GetExitCode()));
}

// Returns after `delay_ms` or `stop_event`. Until then it disconnects each client at once, which
// would otherwise wait for a response until its timeout.
void WaitBeforeRestart(const SupervisorOptions& options, DWORD delay_ms) {
  const UniqueHandle delay_end_event = CreateManualResetEvent();
  // The future joins the thread and discards the exception that ends its loop.
  const std::future<void> refusal_thread = std::async(std::launch::async, [&] {
    while (true) {
      options.listener.AcceptClient(delay_end_event.get());
    }
  });
  WaitForSignal(options.stop_event, delay_ms);
  SetEvent(delay_end_event.get());
}

}  // namespace

void SuperviseDaemon(const SupervisorOptions& options) {
  DWORD restart_delay_ms = kMinRestartDelayMs;
  while (!WaitForSignal(options.stop_event, 0)) {
    const ULONGLONG start_time_ms = GetTickCount64();
    try {
      RunDaemon(options);
    } catch (const std::exception& error) {
      options.log.WriteLine(error.what());
    }
    // The delay grows only while the daemon keeps failing soon after a start.
    if (GetTickCount64() - start_time_ms > kMaxRestartDelayMs) {
      restart_delay_ms = kMinRestartDelayMs;
    }
    WaitBeforeRestart(options, restart_delay_ms);
    restart_delay_ms = std::min(2 * restart_delay_ms, kMaxRestartDelayMs);
  }
}

}  // namespace unlatch
