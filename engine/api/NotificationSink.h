// Carries notifications to TypeScript. The control, stream and job threads call it; the audio thread never
// does.
#pragma once

#include "api/Json.h"

namespace tactus {

class NotificationSink {
 public:
  virtual ~NotificationSink() = default;
  virtual void postNotification(const std::string& json, const std::vector<float>& values) = 0;
};

inline Json createNotification(const char* type) {
  Json notification = Json::createObject();
  notification.addMember("type", type);
  return notification;
}

}  // namespace tactus
