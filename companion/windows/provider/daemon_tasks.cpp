#include "provider/daemon_tasks.h"

#include "provider/security_api.h"

namespace unlatch {
namespace {

constexpr DWORD kReconnectDelayMs = 1000;
constexpr wchar_t kUnavailableText[] = L"The Unlatch service is not responding. Use your password.";

// Returns a function for the worker thread that runs `listener` on the host's.
template <typename Value>
auto BindToHostThread(TaskContext& context, const std::function<void(const Value&)>& listener) {
  return [&context, listener](const Value& value) {
    context.PostCallback([listener, value] { listener(value); });
  };
}

// Since Windows 10 the lock screen usually has the scenario CPUS_LOGON too.
std::string_view GetRequestKind(CREDENTIAL_PROVIDER_USAGE_SCENARIO scenario, const TileUser& user) {
  if (scenario == CPUS_CREDUI) {
    return "uac";
  }
  const bool is_locked =
      scenario == CPUS_UNLOCK_WORKSTATION || (user.sid && IsSessionUser(*user.sid));
  return is_locked ? "lock" : "login";
}

std::vector<PairedUser> ResolvePairedUsers(HANDLE cancel_signal) {
  std::vector<PairedUser> paired_users;
  for (const std::wstring& name : ListPairedUsers(cancel_signal)) {
    paired_users.push_back({name, FindAccount(name)});
  }
  return paired_users;
}

}  // namespace

std::unique_ptr<BackgroundTask> StartUnlockTask(CREDENTIAL_PROVIDER_USAGE_SCENARIO scenario,
                                                const TileUser& user,
                                                const UnlockListeners& listeners) {
  return std::make_unique<BackgroundTask>([=](TaskContext& context) {
    const auto post_pending = BindToHostThread(context, listeners.on_pending);
    const auto post_result = BindToHostThread(context, listeners.on_result);
    try {
      post_result(RequestUnlock(user.name, GetRequestKind(scenario, user), post_pending,
                                context.GetCancelSignal()));
    } catch (const std::exception&) {
      post_result({.message = kUnavailableText});
    }
  });
}

std::unique_ptr<BackgroundTask> StartWatchTask(CREDENTIAL_PROVIDER_USAGE_SCENARIO scenario,
                                               const WatchListeners& listeners) {
  return std::make_unique<BackgroundTask>([=](TaskContext& context) {
    const HANDLE cancel_signal = context.GetCancelSignal();
    const auto post_paired_users = BindToHostThread(context, listeners.on_paired_users);
    const auto post_unlock_now = BindToHostThread(context, listeners.on_unlock_now);
    do {
      try {
        post_paired_users(ResolvePairedUsers(cancel_signal));
        if (scenario == CPUS_CREDUI) {
          return;
        }
        WatchUnlockNow(post_unlock_now, cancel_signal);
      } catch (const std::exception& error) {
        OutputDebugStringA(error.what());
      }
    } while (!WaitForSignal(cancel_signal, kReconnectDelayMs));
  });
}

}  // namespace unlatch
