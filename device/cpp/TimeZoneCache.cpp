#include <MuhasabahSpecsJSI.h>
#include <ReactCommon/CxxTurboModuleUtils.h>
#include <jsi/hermes-interfaces.h>

#include <memory>
#include <string>
#include <utility>

namespace facebook::react {

// Hermes caches the UTC offset of the dates that it has seen, and React Native never resets it.
class TimeZoneCache : public NativeTimeZoneCacheCxxSpec<TimeZoneCache> {
 public:
  explicit TimeZoneCache(std::shared_ptr<CallInvoker> jsInvoker)
      : NativeTimeZoneCacheCxxSpec(std::move(jsInvoker)) {}

  void resetCache(jsi::Runtime &runtime) {
    if (auto *engine = jsi::castInterface<facebook::hermes::IHermes>(&runtime)) {
      engine->resetTimezoneCache();
    }
  }
};

// Runs when the binary loads. Android and iOS both look modules up in this map.
__attribute__((constructor)) static void registerTimeZoneCache() {
  registerCxxModuleToGlobalModuleMap(
      std::string(TimeZoneCache::kModuleName), [](std::shared_ptr<CallInvoker> jsInvoker) {
        return std::make_shared<TimeZoneCache>(std::move(jsInvoker));
      });
}

} // namespace facebook::react
