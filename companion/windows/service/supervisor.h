#pragma once

#include "service/daemon_process.h"
#include "service/pipe_listener.h"
#include "service/service_log.h"

namespace unlatch {

struct SupervisorOptions {
  DaemonOptions daemon;
  PipeListener& listener;
  const ServiceLog& log;
  // Manual-reset events that the service's control handler sets.
  HANDLE stop_event;
  HANDLE suspend_event;
};

// Runs the daemon, and restarts it whenever it exits, until `stop_event`.
void SuperviseDaemon(const SupervisorOptions& options);

}  // namespace unlatch
